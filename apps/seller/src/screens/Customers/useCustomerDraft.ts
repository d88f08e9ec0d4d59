import type { CustomerDetails } from '@sfr/domain';
import { saveCustomerDraft } from '@sfr/offline';
import { useEffect } from 'react';

import { useAppDispatch } from '../../hooks';

const TYPING_PAUSE_MS = 400;

interface Typing {
  id: string | undefined;
  start: CustomerDetails;
  details: CustomerDetails;
  /** While the form is being saved or left, nothing may bring its draft back. */
  isClosing: boolean;
}

/** Stores the form at each pause in typing, so that it outlives the app. Returns a way to drop it. */
export const useCustomerDraft = ({ id, start, details, isClosing }: Typing) => {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (isClosing) return;
    const timer = setTimeout(() => void dispatch(saveCustomerDraft({ id, start, details })), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, id, start, details, isClosing]);

  return () => void dispatch(saveCustomerDraft({ id, start, details: start }));
};
