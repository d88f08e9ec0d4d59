import { Card } from '@mui/material';
import type { ReactNode } from 'react';

/** The filters that narrow a whole page. A single table's go in its toolbar. */
export const FilterBar = ({ children }: { children: ReactNode }) => (
  <Card
    role="group"
    aria-label="Filters"
    sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1.5, p: 2 }}
  >
    {children}
  </Card>
);
