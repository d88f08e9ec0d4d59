import { useFocusEffect } from '@react-navigation/native';
import { restoreVisits, type VisitChange } from '@sfr/offline';
import { useCallback } from 'react';

import { useSnackbar } from '../../components';
import { useAppDispatch, useT } from '../../hooks';

import { noSaleWords } from './words';

/** Says what was saved, with an Undo that still works after the screen has closed. */
export const useUndoOffer = () => {
  const t = useT();
  const dispatch = useAppDispatch();
  const show = useSnackbar();

  return (message: string, changes: readonly VisitChange[]) => {
    const undo = async () => {
      const result = await dispatch(restoreVisits(changes.map((change) => change.before)));
      show(result.ok ? t(noSaleWords.undone) : t(result.error));
    };
    show(message, { label: t(noSaleWords.undo), onPress: () => void undo() });
  };
};

/** For a screen that an Undo shows on. It must not follow the seller to the next shop, and seem to be about that one. */
export const useUndoStaysHere = (): void => {
  const show = useSnackbar();
  useFocusEffect(useCallback(() => () => show(null), [show]));
};
