export * from './backUp';
export type { WayIn } from './carryRevocations';
export * from './makeDailyBackup';
export * from './moveToPostgres';
export * from './removeExpired';
export * from './restore';
