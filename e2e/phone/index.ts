export * from './camera';
export * from './controls';
export * from './ordering';
export * from './session';
