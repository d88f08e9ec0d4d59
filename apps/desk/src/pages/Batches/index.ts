export * from './BatchesPage';
