import { Card } from '@mui/material';
import type { ReactNode } from 'react';

import { useT } from '../hooks';

import { kitWords } from './words';

/** The filters that narrow a whole page. A single table's go in its toolbar. */
export const FilterBar = ({ children }: { children: ReactNode }) => {
  const t = useT();
  return (
    <Card
      role="group"
      aria-label={t(kitWords.filters)}
      sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1.5, p: 2 }}
    >
      {children}
    </Card>
  );
};
