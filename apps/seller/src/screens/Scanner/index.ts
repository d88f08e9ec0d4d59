export * from './ScannerScreen';
