import { ChoiceFilter } from '../../../components';
import { useFilters, useSellerChoices, useT } from '../../../hooks';
import { collectionsWords } from '../words';

export const SellerFilter = () => {
  const t = useT();
  const [{ seller }, setFilters] = useFilters({ seller: '' });
  return (
    <ChoiceFilter
      label={t(collectionsWords.seller)}
      value={seller}
      onChange={(code) => setFilters({ seller: code })}
      choices={useSellerChoices()}
    />
  );
};
