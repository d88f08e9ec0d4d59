export * from './CustomerFormScreen';
export * from './CustomersScreen';
