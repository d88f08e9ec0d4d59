import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { workspaceClosed, workspaceOpened } from '../workspace/actions';

import { COLLECTIONS } from './kinds';
import type { Collection, OwnedRecord, OwnedState } from './types';

export const ownedStateOf = (recordsOf: (collection: Collection) => ReadonlyMap<string, OwnedRecord>) =>
  Object.fromEntries(COLLECTIONS.map((collection) => [collection, recordsOf(collection)])) as OwnedState;

const NOTHING_OWNED = ownedStateOf(() => new Map());

/** Dispatched once the storage holds the change. No record means that it was removed. */
export const recordWritten = createAction<{
  collection: Collection;
  id: string;
  record: OwnedRecord | undefined;
}>('owned/recordWritten');

// A plain reducer: Immer would walk every order at each line edit.
export const ownedReducer = (state = NOTHING_OWNED, action: UnknownAction): OwnedState => {
  if (workspaceOpened.match(action)) return action.payload.owned;
  if (workspaceClosed.match(action)) return NOTHING_OWNED;
  if (!recordWritten.match(action)) return state;

  const { collection, id, record } = action.payload;
  const records = new Map<string, OwnedRecord>(state[collection]);
  if (record) records.set(id, record);
  else records.delete(id);
  return { ...state, [collection]: records };
};
