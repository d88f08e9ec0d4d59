export * from './auth';
export * from './downloads';
export * from './entities';
export * from './payments';
export * from './uploads';
