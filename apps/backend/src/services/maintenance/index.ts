export * from './backUp';
export * from './moveToPostgres';
export * from './removeExpired';
export * from './restore';
