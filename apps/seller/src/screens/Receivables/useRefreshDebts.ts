import { refreshDebts, selectSyncProgress } from '@sfr/offline';

import { useSnackbar } from '../../components';
import { useAppDispatch, useAppSelector, useT } from '../../hooks';

import { receivableWords } from './words';

/** Downloads the debts alone, which is quick on a weak signal. */
export const useRefreshDebts = () => {
  const t = useT();
  const dispatch = useAppDispatch();
  const show = useSnackbar();
  const isSyncing = useAppSelector((state) => selectSyncProgress(state) !== null);

  const refresh = async () => {
    show(t(receivableWords.refreshing));
    const result = await dispatch(refreshDebts());
    show(result.ok ? result.value.map(({ message }) => t(message)).join(' ') : t(result.error));
  };

  return {
    icon: 'refresh',
    label: t(receivableWords.refreshDebts),
    disabled: isSyncing,
    onPress: () => void refresh(),
  } as const;
};
