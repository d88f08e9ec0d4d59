import { saveNoteDraft, selectNoteDraft, type NoteRef } from '@sfr/offline';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useAppDispatch, useAppStore } from '../../hooks';

const TYPING_PAUSE_MS = 400;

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

  useEffect(() => {
    const timer = setTimeout(flush, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [note, flush]);
  useEffect(() => flush, [flush]);

  const type = (text: string) => {
    unstored.current = text;
    setNote(text);
  };
  return [note, type] as const;
};
