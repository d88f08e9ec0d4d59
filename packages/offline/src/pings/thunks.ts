import { pingUploadSchema } from '@sfr/contract/seller';
import { type LocationPing } from '@sfr/domain';

import { Refusal } from '../problems';
import { selectTrackingEnabled } from '../session/selectors';
import { runUpload } from '../sync/runUpload';
import { unwatched } from '../sync/SyncRun';
import { workspaceThunk } from '../workspace/workspaceThunk';

import { pingUpload } from './pingKind';
import { selectPings } from './selectors';

/** About a week of driving with no connection. Past it the oldest go, so that pings never crowd out orders. */
export const PINGS_KEPT = 3_000;

export const recordPing = workspaceThunk(async (workspace, fix: Pick<LocationPing, 'lat' | 'lng' | 'accuracy'>) => {
  if (!selectTrackingEnabled(workspace.getState())) return null;
  const { data: ping } = pingUploadSchema.safeParse({
    ...fix,
    id: workspace.newId(),
    at: workspace.now().toISOString(),
  });
  if (!ping) throw new Refusal({ code: 'invalid_position' });

  await workspace.change('pings', ping.id, () => ping);
  for (const { id } of selectPings(workspace.getState()).slice(0, -PINGS_KEPT)) {
    await workspace.change('pings', id, () => undefined);
  }
  return ping;
});

/** Sends the queue outside a sync, with no progress and no log. */
export const sendPings = workspaceThunk((workspace) =>
  workspace.online((api) => runUpload(unwatched(workspace, api), 'pings', pingUpload)),
);
