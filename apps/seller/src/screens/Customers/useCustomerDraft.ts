import type { CustomerDetails } from '@sfr/domain';
import { saveCustomerDraft } from '@sfr/offline';
import { useEffect } from 'react';

import { atTypingPause, useAppDispatch } from '../../hooks';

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
    return atTypingPause(() => void dispatch(saveCustomerDraft({ id, start, details })));
  }, [dispatch, id, start, details, isClosing]);

  return () => void dispatch(saveCustomerDraft({ id, start, details: start }));
};
