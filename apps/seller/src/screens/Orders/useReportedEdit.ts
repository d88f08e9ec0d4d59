import type { Result } from '@sfr/offline';
import { useCallback } from 'react';

import { useSnackbar } from '../../components';
import { useT } from '../../hooks';

/** For edits that are stored as they are made: shows why one was not, and hands on the value of one that was. */
export const useReportedEdit = () => {
  const t = useT();
  const showMessage = useSnackbar();

  return useCallback(
    <Value>(edit: Promise<Result<Value>>, onDone?: (value: Value) => void) =>
      void edit.then((result) => (result.ok ? onDone?.(result.value) : showMessage(t(result.error)))),
    [showMessage, t],
  );
};
