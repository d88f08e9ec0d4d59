export * from './SellersPage';
