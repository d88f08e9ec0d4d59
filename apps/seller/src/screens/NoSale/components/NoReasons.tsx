import { EmptyState } from '../../../components';
import { kitWords } from '../../../components/words';
import { useAppNavigation, useT } from '../../../hooks';
import { noSaleWords } from '../words';

export const NoReasons = () => {
  const t = useT();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="playlist-remove"
      title={t(noSaleWords.noReasons)}
      text={t(noSaleWords.noReasonsAdvice)}
      action={{ label: t(kitWords.goToSync), onPress: () => navigation.popTo('Tabs', { screen: 'Sync' }) }}
    />
  );
};
