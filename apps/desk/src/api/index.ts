export * from './hooks';
export { failureOf } from './request';
