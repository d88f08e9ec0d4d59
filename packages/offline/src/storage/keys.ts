import type { Collection } from '../owned/types';

export const DEVICE_KEY = 'sfr/device';

export const accountIdOf = (serverAddress: string, seller: string) =>
  `${encodeURIComponent(serverAddress)}/${encodeURIComponent(seller)}`;

export const workspaceKeys = (accountId: string, companyId: string) => {
  const root = `sfr/${accountId}/${encodeURIComponent(companyId)}`;
  return {
    collection: (collection: Collection) => `${root}/owned/${collection}/`,
    pointer: `${root}/pointer`,
    chunks: `${root}/cached/`,
  };
};

export type WorkspaceKeys = ReturnType<typeof workspaceKeys>;
