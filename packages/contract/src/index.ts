export * from './office';
export * from './primitives';
export * from './seller';
