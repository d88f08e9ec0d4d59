import { sellersApi } from '@sfr/contract';

import { useOfficeQuery } from '../api';

/** The company's sellers for a filter, after a first choice that stands for all of them. */
export const useSellerChoices = () => [
  { value: '', label: 'All sellers' },
  ...(useOfficeQuery(sellersApi.list).data ?? []).map(({ code, name }) => ({
    value: code,
    label: `${name} (${code})`,
  })),
];
