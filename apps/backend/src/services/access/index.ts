export * from './apiKeys';
export * from './authority';
export * from './codes';
export * from './deskUsers';
export {
  addAccount,
  type KnownSecrets,
  newAccount,
  newOneTimeCode,
  NO_ONE_TIME_CODE,
  saveOneTimeCode,
} from './secrets';
export * from './sessions';
export * from './setPassword';
export * from './signInDeskUser';
export * from './signInSeller';
