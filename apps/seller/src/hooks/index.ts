export * from './store';
export * from './useAppNavigation';
export * from './useFormats';
export * from './useSettledQuery';
export * from './useTask';
export * from './useToday';
