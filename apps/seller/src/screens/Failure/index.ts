export * from './CrashScreen';
export * from './StorageFailureScreen';
