export * from './ageing';
export * from './customerDebts';
export * from './portfolioForDownload';
export * from './portfolios';
export * from './unbilledBatches';
export * from './unseenOrders';
