export * from '../portable';
export * from './customersFile';
export * from './frozenOrder';
export * from './orderFormat';
export * from './writeOrders';
