export { CrashScreen } from './CrashScreen';
export { StorageFailureScreen } from './StorageFailureScreen';
