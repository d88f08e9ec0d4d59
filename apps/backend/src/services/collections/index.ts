export * from './actOnPayments';
export * from './collectionsAttention';
export * from './disputes';
export * from './exportStanding';
export * from './handovers';
export * from './listPayments';
export * from './listPromises';
