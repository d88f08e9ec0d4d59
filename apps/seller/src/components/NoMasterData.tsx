import { useAppNavigation, useT } from '../hooks';

import { EmptyState } from './EmptyState';
import { kitWords, missingWords } from './words';

/** For any list that is empty only because nothing has been downloaded. */
export const NoMasterData = ({ missing }: { missing: keyof typeof missingWords }) => {
  const t = useT();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t(missingWords[missing])}
      text={t(kitWords.downloadOnce)}
      action={{ label: t(kitWords.goToSync), onPress: () => navigation.popTo('Tabs', { screen: 'Sync' }) }}
    />
  );
};
