import type { Workspace } from '../workspace/types';

import { BLANK_SYNC_NOTES } from './selectors';
import type { SyncNotes } from './types';

export const changeSyncNotes = (workspace: Workspace, changesFor: (notes: SyncNotes) => Partial<SyncNotes>) =>
  workspace.change('syncNotes', BLANK_SYNC_NOTES.id, (stored) => {
    const current = stored ?? { ...BLANK_SYNC_NOTES, installId: workspace.newId() };
    return { ...current, ...changesFor(current) };
  });
