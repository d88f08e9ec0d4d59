export * from './ExportPage';
