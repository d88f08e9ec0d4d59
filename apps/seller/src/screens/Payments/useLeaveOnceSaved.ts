import { useEffect, useState } from 'react';

import { useAppNavigation } from '../../hooks';

/** Leaves a render after the save, by when the screen's `LeaveGuard` has stood down. */
export const useLeaveOnceSaved = () => {
  const navigation = useAppNavigation();
  const [isSaved, setSaved] = useState(false);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [navigation, isSaved]);
  return { isSaved, leave: () => setSaved(true) };
};
