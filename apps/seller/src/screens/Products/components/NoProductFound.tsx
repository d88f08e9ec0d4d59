import { EmptyState } from '../../../components';
import { useT } from '../../../hooks';
import { productWords } from '../words';

export const NoProductFound = () => {
  const t = useT();
  return <EmptyState icon="magnify" title={t(productWords.noneFound)} text={t(productWords.searchHint)} />;
};
