import { buildIndexes, loadEarlyCache, loadLateCache } from '../cached/loadCache';
import { discardBlankDrafts } from '../orders/blankDrafts';
import { repriceDrafts } from '../orders/repriceDrafts';
import type { StoreContext } from '../runtime';
import type { Account } from '../session/types';
import type { Pointer } from '../storage/createCacheStorage';
import { workspaceKeys } from '../storage/keys';
import { readOwned } from '../storage/ownedRecords';

import { workspaceClosed, workspaceOpened } from './actions';
import { createWorkspace } from './createWorkspace';
import type { Workspace } from './types';

export const closeWorkspace = async ({ dispatch, runtime }: StoreContext) => {
  const { workspace } = runtime;
  runtime.workspace = null;
  await workspace?.close();
  dispatch(workspaceClosed());
};

const finishLoading = async (workspace: Workspace, pointer: Pointer | null) => {
  await discardBlankDrafts(workspace);
  if (pointer) await loadLateCache(workspace, pointer);
  await workspace.cache.sweep();
};

const catchUp = async (workspace: Workspace) => {
  await workspace.whenLoaded();
  await buildIndexes(workspace);
  // The app may have been killed between a download and its repricing.
  await repriceDrafts(workspace);
};

/** Resolves once Route has its data. The rest loads behind it. */
export const openWorkspace = async (context: StoreContext, account: Account, companyId: string) => {
  const { dispatch, runtime } = context;
  let loading = Promise.resolve();
  const workspace = createWorkspace(context, account, companyId, () => loading);

  // Read apart from the cache, since on Android one bad value fails every read that is made with it.
  const owned = await readOwned(runtime.storage, workspaceKeys(account.id, companyId));
  const { cached, pointer } = await loadEarlyCache(workspace.cache);
  runtime.workspace = workspace;
  dispatch(workspaceOpened({ companyId, owned, cached }));

  loading = finishLoading(workspace, pointer);
  // Indexes are also built on demand, and Confirm reprices too, so nothing depends on this ending well.
  catchUp(workspace).catch(() => undefined);
};
