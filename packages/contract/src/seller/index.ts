// The phone's entry, which leaves out the office's schemas: building those takes longer than a screen does to draw.
export * from '../primitives';

export * from './auth';
export * from './changes';
export * from './checkIn';
export * from './downloads';
export * from './entities';
export * from './payments';
export * from './uploads';
