import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '../../../components';
import { useAppNavigation, useT } from '../../../hooks';
import { customerWords } from '../words';

/** Asks before any way out of the screen, the system's back button included, drops what was typed. */
export const LeaveGuard = ({ hasChanges, onDiscard }: { hasChanges: boolean; onDiscard: () => void }) => {
  const t = useT();
  const navigation = useAppNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setWayOut(data.action));
  if (!wayOut) return null;

  const discard = () => {
    onDiscard();
    setWayOut(null);
    navigation.dispatch(wayOut);
  };

  return (
    <Dialog
      title={t(customerWords.discardTitle)}
      message={t(customerWords.notSavedYet)}
      confirm={{ label: t(customerWords.discard), tone: 'danger', onPress: discard }}
      dismissLabel={t(customerWords.keepEditing)}
      onDismiss={() => setWayOut(null)}
    />
  );
};
