export * from './creditSelectors';
export * from './debtListSelectors';
export * from './portfolioSelectors';
export * from './selectOverdueOf';
export * from './selectStatement';
