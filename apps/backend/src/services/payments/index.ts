export * from './accountHistory';
export * from './collectionsForDownload';
export * from './paymentRows';
export * from './paymentWrites';
export * from './reviewPromises';
export * from './settlePayments';
