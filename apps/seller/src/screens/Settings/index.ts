export { PurgeScreen } from './PurgeScreen';
export { SettingsScreen } from './SettingsScreen';
