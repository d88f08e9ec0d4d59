import { COLLECTIONS, kindOf } from '../owned/kinds';
import { changeSyncNotes } from '../syncNotes/changeSyncNotes';
import { selectSyncNotes } from '../syncNotes/selectors';
import type { Workspace } from '../workspace/types';

const resendAll = async ({ getState, change }: Workspace) => {
  for (const collection of COLLECTIONS) {
    for (const id of getState().owned[collection].keys()) {
      await change(collection, id, (record) => record && kindOf(collection).afterRestore(record));
    }
  }
};

/**
 * Resolves to whether the server has been restored from a backup. The records are marked before the new epoch is
 * stored, so a kill in between only repeats the marking.
 */
export const followEpoch = async (workspace: Workspace, epoch: string | null) => {
  const previous = selectSyncNotes(workspace.getState()).epoch;
  if (epoch === null || epoch === previous) return false;
  if (previous !== null) await resendAll(workspace);
  await changeSyncNotes(workspace, () => ({ epoch }));
  return previous !== null;
};
