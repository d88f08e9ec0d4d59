export { recentOutcomes, visitsForDownload } from './downloads';
export { mergeCustomerVisits } from './mergeCustomerVisits';
export { backdatePlans, changePlans, fixPlans, type PlanChange, startPlan } from './plans';
export * from './routeStops';
export { sellerCustomerIds, sellerCustomers, type SellerDay } from './sellerCustomers';
