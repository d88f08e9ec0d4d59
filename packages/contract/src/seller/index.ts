export * from './auth';
export * from './changes';
export * from './checkIn';
export * from './downloads';
export * from './entities';
export * from './payments';
export * from './uploads';
