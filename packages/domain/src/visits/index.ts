export * from './ids';
export * from './noSaleChecks';
export * from './officeRates';
export * from './pastVisits';
export * from './reasons';
export * from './status';
export * from './tally';
export * from './types';
