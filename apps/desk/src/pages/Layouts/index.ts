export * from './LayoutsPage';
