export { CustomerFormScreen } from './CustomerFormScreen';
export { CustomersScreen } from './CustomersScreen';
