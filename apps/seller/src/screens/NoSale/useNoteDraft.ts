import { saveNoteDraft, selectNoteDraft, type NoteRef } from '@sfr/offline';
import { useCallback, useEffect, useRef, useState } from 'react';

import { atTypingPause, useAppDispatch, useAppStore } from '../../hooks';

/** A note as it is being typed. It is stored at each pause and on leaving, so that none of it is lost. */
export const useNoteDraft = ({ customerId, date, reasonId }: NoteRef, startingNote?: string | null) => {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const [note, setNote] = useState(
    () => selectNoteDraft(store.getState(), { customerId, date, reasonId }) ?? startingNote ?? '',
  );
  const unstored = useRef<string | null>(null);

  const flush = useCallback(() => {
    if (unstored.current !== null) void dispatch(saveNoteDraft({ customerId, date, reasonId, text: unstored.current }));
    unstored.current = null;
  }, [dispatch, customerId, date, reasonId]);

  useEffect(() => atTypingPause(flush), [note, flush]);
  useEffect(() => flush, [flush]);

  const type = (text: string) => {
    unstored.current = text;
    setNote(text);
  };
  return [note, type] as const;
};
