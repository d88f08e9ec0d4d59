export * from './ageing';
export * from './customerDebts';
export * from './portfolioForDownload';
export * from './portfolios';
