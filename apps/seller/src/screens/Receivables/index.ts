export { CreditLeft } from './CreditLeft';
export { DebtList } from './DebtList';
export { DebtSummary } from './DebtSummary';
export { OverdueLine } from './OverdueLine';
export { PortfolioScreen } from './PortfolioScreen';
export { RouteOverdue } from './RouteOverdue';
export { useCreditWarning } from './useCreditWarning';
