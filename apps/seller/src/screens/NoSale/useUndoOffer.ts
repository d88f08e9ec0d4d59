import { restoreVisits, type VisitChange } from '@sfr/offline';

import { useSnackbar } from '../../components';
import { useAppDispatch } from '../../hooks';

/** Says what was saved, with an Undo that still works after the screen has closed. */
export const useUndoOffer = () => {
  const dispatch = useAppDispatch();
  const show = useSnackbar();

  return (message: string, changes: readonly VisitChange[]) => {
    const undo = async () => {
      const result = await dispatch(restoreVisits(changes.map((change) => change.before)));
      show(result.ok ? 'Undone' : result.error.message);
    };
    show(message, { label: 'Undo', onPress: () => void undo() });
  };
};
