export * from './PurgeScreen';
export * from './SettingsScreen';
