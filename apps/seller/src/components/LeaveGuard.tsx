import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { useT } from '../hooks/useLanguage';

import { Dialog } from './Dialog';
import { kitWords } from './words';

/** Asks before any way out of the screen, the system's back button included, drops what was typed. */
export const LeaveGuard = ({ hasChanges, onDiscard }: { hasChanges: boolean; onDiscard?: () => void }) => {
  const t = useT();
  const navigation = useAppNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setWayOut(data.action));
  if (!wayOut) return null;

  const discard = () => {
    onDiscard?.();
    setWayOut(null);
    navigation.dispatch(wayOut);
  };

  return (
    <Dialog
      title={t(kitWords.discardTitle)}
      message={t(kitWords.notSavedYet)}
      confirm={{ label: t(kitWords.discard), tone: 'danger', onPress: discard }}
      dismissLabel={t(kitWords.keepEditing)}
      onDismiss={() => setWayOut(null)}
    />
  );
};
