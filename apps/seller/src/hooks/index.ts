export * from './store';
export * from './useAppNavigation';
export * from './useFormats';
export * from './useTask';
export * from './useToday';
