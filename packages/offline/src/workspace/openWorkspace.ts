import { legacy_createStore as createStore } from '@reduxjs/toolkit';
import type { Company } from '@sfr/domain';

import { buildIndexes, loadEarlyCache, loadLateCache } from '../cached/loadCache';
import { discardBlankDrafts } from '../orders/blankDrafts';
import { repriceDrafts } from '../orders/repriceDrafts';
import { reducer } from '../reducer';
import type { StoreContext } from '../runtime';
import { gatherStrandedWork } from '../session/elsewhere';
import { followCompanies } from '../session/followCompanies';
import type { Account } from '../session/types';
import type { Pointer } from '../storage/createCacheStorage';
import { workspaceKeys } from '../storage/keys';
import { readOwned, schemaOf } from '../storage/ownedRecords';

import { workspaceOpened } from './actions';
import { createWorkspace } from './createWorkspace';
import type { Workspace } from './types';

const finishLoading = async (workspace: Workspace, pointer: Pointer | null) => {
  await discardBlankDrafts(workspace);
  if (pointer) await loadLateCache(workspace, pointer);
  await workspace.cache.sweep();
};

const catchUp = async (workspace: Workspace) => {
  await workspace.whenLoaded();
  await buildIndexes(workspace);
  await workspace.pause();
  schemaOf('orders');
  // The app may have been killed between a download and its repricing.
  await repriceDrafts(workspace);
};

type Shown = Pick<StoreContext, 'dispatch' | 'getState'>;

/** Reads a company's work and the first part of its download, which are to be shown in `store`. */
const readWorkspace = async (context: StoreContext, store: Shown, account: Account, companyId: string) => {
  const { runtime } = context;
  const late = { loading: Promise.resolve() };
  const others = (known: Company[]) => known.filter(({ id }) => id !== companyId);
  const workspace = createWorkspace({ ...store, runtime }, account, companyId, {
    whenLoaded: () => late.loading,
    lock: () => runtime.sessionQueue(() => followCompanies(context, account.id, others)),
  });

  // Work that cannot be gathered now stays where it is, and is still counted.
  await gatherStrandedWork(runtime.storage, account, companyId).catch((error) => workspace.noteError('start', error));
  // Read apart from the cache, since on Android one bad value fails every read that is made with it.
  const owned = await readOwned(runtime.storage, workspaceKeys(account.id, companyId));
  const { cached, pointer } = await loadEarlyCache(workspace.cache);
  return { workspace, pointer, late, opened: workspaceOpened({ companyId, owned, cached }) };
};

/** Resolves once Route has its data. The rest loads behind it. */
export const openWorkspace = async (context: StoreContext, account: Account, companyId: string) => {
  const { workspace, pointer, late, opened } = await readWorkspace(context, context, account, companyId);
  context.runtime.workspace = workspace;
  context.dispatch(opened);

  late.loading = finishLoading(workspace, pointer);
  // Indexes are also built on demand, and Confirm reprices too, so nothing depends on this ending well.
  catchUp(workspace).catch((error) => workspace.noteError('start', error));
};

/** Opens another company for its uploads, in a store that no screen sees. It closes with the open one at the latest. */
export const openSideWorkspace = async (context: StoreContext, account: Account, companyId: string) => {
  const store = createStore(reducer, { session: context.getState().session });
  const { workspace, opened } = await readWorkspace(context, store, account, companyId);
  context.runtime.sideWorkspace = workspace;
  store.dispatch(opened);
  return workspace;
};
