export * from './addCompany';
export * from './changeCompany';
export * from './companyMarks';
export * from './companyToday';
export * from './getCompany';
export { hasDefaultPrices, setDefaultPriceList } from './priceLists';
export { saveReasons } from './saveReasons';
