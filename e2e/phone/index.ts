export * from './camera';
export * from './controls';
export * from './exportedLines';
export * from './ordering';
export * from './session';
export * from './watchPadRows';
