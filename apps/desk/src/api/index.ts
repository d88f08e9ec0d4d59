export * from './hooks';
export { failureOf, type InputOf, type OfficeFailure } from './request';
