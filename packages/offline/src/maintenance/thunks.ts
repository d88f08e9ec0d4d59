import { addDays } from '@sfr/domain';

import { cacheDropped } from '../cached/slice';
import { selectOrders } from '../orders/selectors';
import { COLLECTIONS, kindOf } from '../owned/kinds';
import type { Collection, OwnedRecord } from '../owned/types';
import { Refusal } from '../problems';
import { exclusively } from '../sync/runSync';
import { changeSyncNotes } from '../syncNotes/changeSyncNotes';
import type { Workspace } from '../workspace/types';
import { workspaceThunk } from '../workspace/workspaceThunk';

import { selectResetBlockers } from './selectors';

export const DEFAULT_PURGE_DAYS = 30;
const MAX_PURGE_DAYS = 3_650;

type Goes = (collection: Collection, record: OwnedRecord) => boolean;

/** Stores what must outlive the records that go, and gives back the step that removes them. */
const prepareRemoval = async (workspace: Workspace, goes: Goes) => {
  const { getState, change } = workspace;
  // A record goes before those that it names. The notes hold counters that must never restart.
  const going = COLLECTIONS.filter((collection) => collection !== 'syncNotes')
    .map((collection) => ({
      collection,
      records: [...getState().owned[collection].values()].filter((record) => goes(collection, record)),
    }))
    .reverse();
  for (const { collection, records } of going) {
    const kept = kindOf(collection).keptOf(records, getState());
    if (Object.keys(kept).length > 0) await changeSyncNotes(workspace, () => kept);
  }

  return async () => {
    for (const { collection, records } of going) {
      // One that the seller has changed meanwhile is new work.
      for (const record of records) await change(collection, record.id, (now) => (now === record ? undefined : now));
    }
  };
};

/** Removes what was sent more than this many days ago. Resolves to how many orders went. */
export const purgeSentOrders = workspaceThunk(async (workspace, days: number) => {
  if (!Number.isInteger(days) || days < 0 || days > MAX_PURGE_DAYS) {
    throw new Refusal({ code: 'invalid_days', params: { most: MAX_PURGE_DAYS } });
  }
  return exclusively(workspace, async () => {
    const purge = { before: addDays(workspace.today(), -days), state: workspace.getState() };
    const remove = await prepareRemoval(workspace, (name, record) => kindOf(name).isPurgeable(record, purge));
    await remove();
    return selectOrders(purge.state).filter((order) => kindOf('orders').isPurgeable(order, purge)).length;
  });
});

const reset = async (workspace: Workspace) => {
  const work = selectResetBlockers(workspace.getState());
  if (work.length > 0) throw new Refusal({ code: 'reset_blocked', params: { work } });

  const remove = await prepareRemoval(workspace, () => true);
  await changeSyncNotes(workspace, () => ({ log: [], lastUploadAt: null }));
  // The download goes first, since it names new customers by ids that only their records explain.
  await workspace.cache.clear();
  workspace.dispatch(cacheDropped(null));
  await workspace.cache.sweep();
  await remove();
};

/** Removes the open company's data from the phone, drafts included. */
export const resetCompanyData = workspaceThunk((workspace) =>
  exclusively(workspace, () => workspace.inTurn(() => reset(workspace))),
);
