export * from './addSeller';
export * from './changeSeller';
export { getSeller } from './getSeller';
export * from './listSellers';
export * from './markSynced';
export * from './phones';
export * from './sellerAccess';
