import { useState } from 'react';

export interface Paging {
  page: number;
  pageSize: number;
}

/** The page of a table that the server pages. It returns to the first one whenever the filters change. */
export const usePaging = (filters: unknown) => {
  const filtersKey = JSON.stringify(filters);
  const [chosen, setChosen] = useState({ filtersKey, page: 0, pageSize: 50 });
  const paging: Paging = { page: chosen.filtersKey === filtersKey ? chosen.page : 0, pageSize: chosen.pageSize };
  return [paging, (next: Paging) => setChosen({ filtersKey, ...next })] as const;
};
