import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '../../../components';
import { useAppNavigation } from '../../../hooks';

/** Asks before any way out of the screen, the system's back button included, drops what was typed. */
export const LeaveGuard = ({ hasChanges }: { hasChanges: boolean }) => {
  const navigation = useAppNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setWayOut(data.action));
  if (!wayOut) return null;

  const discard = () => {
    setWayOut(null);
    navigation.dispatch(wayOut);
  };

  return (
    <Dialog
      title="Discard your changes?"
      message="What you typed is not saved yet."
      confirm={{ label: 'Discard', tone: 'danger', onPress: discard }}
      dismissLabel="Keep editing"
      onDismiss={() => setWayOut(null)}
    />
  );
};
