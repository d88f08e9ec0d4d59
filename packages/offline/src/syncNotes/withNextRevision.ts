import type { Revised } from '@sfr/contract';

import type { Workspace } from '../workspace/types';

import { changeSyncNotes } from './changeSyncNotes';

/** The revision is stored before it is sent, so that the server can tell this upload from any earlier one that arrives late. */
export const withNextRevision = async <Upload extends Revised>(workspace: Workspace, uploads: Upload[]) => {
  const notes = await changeSyncNotes(workspace, ({ uploadCounter }) => ({ uploadCounter: uploadCounter + 1 }));
  return uploads.map((upload): Upload => ({ ...upload, installId: notes.installId, revision: notes.uploadCounter }));
};
