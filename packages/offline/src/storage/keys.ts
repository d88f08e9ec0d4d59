import type { Collection } from '../owned/types';

export const DEVICE_KEY = 'sfr/device';

export const ERRORS_KEY = 'sfr/errors';

export const accountIdOf = (serverAddress: string, seller: string) =>
  `${encodeURIComponent(serverAddress)}/${encodeURIComponent(seller)}`;

export const workspaceKeys = (accountId: string, companyId: string) => {
  const root = `sfr/${accountId}/${encodeURIComponent(companyId)}`;
  const owned = `${root}/owned/`;
  return {
    root: `${root}/`,
    owned,
    record: (collection: Collection, id: string) => `${owned}${collection}/${id}`,
    collectionOf: (key: string) => key.slice(owned.length, key.indexOf('/', owned.length)),
    pointer: `${root}/pointer`,
    chunks: `${root}/cached/`,
  };
};

export type WorkspaceKeys = ReturnType<typeof workspaceKeys>;
