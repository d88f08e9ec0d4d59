export { plannedCustomerIds, recentOutcomes, routesForDownload } from './downloads';
export { backdatePlans, deliverPlans, fixPlans } from './fixPlans';
export { mergeCustomerVisits } from './mergeCustomerVisits';
