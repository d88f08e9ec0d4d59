export * from './addCompany';
export * from './changeCompany';
export * from './companyToday';
export * from './getCompany';
export { hasDefaultPrices } from './priceLists';
