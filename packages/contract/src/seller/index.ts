export * from './auth';
export * from './checkIn';
export * from './downloads';
export * from './entities';
export * from './payments';
export * from './uploads';
