export * from './selectCollecting';
export * from './selectors';
export * from './thunks';
