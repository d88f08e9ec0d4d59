import { refreshDebts, selectSyncProgress } from '@sfr/offline';

import { useSnackbar } from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks';

/** Downloads the debts alone, which is quick on a weak signal. */
export const useRefreshDebts = () => {
  const dispatch = useAppDispatch();
  const show = useSnackbar();
  const isSyncing = useAppSelector((state) => selectSyncProgress(state) !== null);

  const refresh = async () => {
    show('Refreshing debts…');
    const result = await dispatch(refreshDebts());
    show(result.ok ? result.value.map(({ message }) => message).join(' ') : result.error.message);
  };

  return { icon: 'refresh', label: 'Refresh debts', disabled: isSyncing, onPress: () => void refresh() } as const;
};
