import { selectDefaultPriceListId, selectPriceLists } from '@sfr/offline';

import { Chips } from '../../../components';
import { useAppSelector, useT } from '../../../hooks';
import { productWords } from '../words';

interface Props {
  /** Null is the company's default list. */
  value: string | null;
  onChange: (priceListId: string | null) => void;
}

export const PriceListChips = ({ value, onChange }: Props) => {
  const t = useT();
  const priceLists = useAppSelector(selectPriceLists);
  const defaultId = useAppSelector(selectDefaultPriceListId);
  if (priceLists.length < 2) return null;

  const options = priceLists.map(({ id, name }) => ({ value: id, label: name }));
  return <Chips label={t(productWords.priceList)} options={options} value={value ?? defaultId} onChange={onChange} />;
};
