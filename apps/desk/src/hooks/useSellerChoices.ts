import { sellersApi } from '@sfr/contract';

import { useOfficeQuery } from '../api';
import { kitWords } from '../components/words';

import { useT } from './useLanguage';

/** The company's sellers for a filter, after a first choice that stands for all of them. */
export const useSellerChoices = () => {
  const t = useT();
  const sellers = useOfficeQuery(sellersApi.list).data ?? [];
  return [
    { value: '', label: t(kitWords.allSellers) },
    ...sellers.map(({ code, name }) => ({ value: code, label: `${name} (${code})` })),
  ];
};
