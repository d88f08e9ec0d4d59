export * from './ReconciliationPage';
