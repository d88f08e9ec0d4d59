export * from './atTypingPause';
export * from './store';
export * from './useAppNavigation';
export * from './useLanguage';
export * from './useSettledQuery';
export * from './useTask';
export * from './useToday';
