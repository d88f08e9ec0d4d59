import { Box, Tab, Tabs } from '@mui/material';
import { addDays, isDay } from '@sfr/domain';
import { useState } from 'react';

import { ChoiceFilter, DayFilter, Page } from '../../components';
import { useFilters, useSellerChoices, useToday } from '../../hooks';

import { AtRiskView } from './components/AtRiskView';
import { NoSalesView } from './components/NoSalesView';
import { RatesView } from './components/RatesView';
import { VisitsDialog } from './components/VisitsDialog';
import type { Selection } from './selection';

/** Two whole weeks, so that this period and the one before hold the same weekdays. */
const DEFAULT_DAYS = 14;

const VIEWS = [
  { name: 'no-sales', label: 'No-sales', View: NoSalesView },
  { name: 'rates', label: 'Strike rate and coverage', View: RatesView },
  { name: 'at-risk', label: 'Customers at risk', View: AtRiskView },
] as const;

export const VisitsPage = () => {
  const today = useToday();
  const sellers = useSellerChoices();
  const defaults = { view: 'no-sales', from: addDays(today, 1 - DEFAULT_DAYS), to: today, seller: '' };
  const [filters, setFilters] = useFilters(defaults);
  const [selection, setSelection] = useState<Selection | null>(null);

  const { name, View } = VIEWS.find((view) => view.name === filters.view) ?? VIEWS[0];
  const period = {
    from: isDay(filters.from) ? filters.from : defaults.from,
    to: isDay(filters.to) ? filters.to : defaults.to,
    seller: filters.seller || undefined,
  };

  return (
    <Page
      title="Visits"
      purpose="Why visits end without a sale, and how routes are kept. Click a row to see its visits."
    >
      <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1.5 }}>
        <Tabs
          aria-label="Analysis"
          value={name}
          onChange={(_, view: string) => setFilters({ view })}
          sx={{ mr: 'auto' }}
        >
          {VIEWS.map((view) => (
            <Tab key={view.name} value={view.name} label={view.label} />
          ))}
        </Tabs>
        {name !== 'at-risk' && (
          <>
            <DayFilter label="From" value={filters.from} onChange={(from) => setFilters({ from })} />
            <DayFilter label="To" value={filters.to} onChange={(to) => setFilters({ to })} />
          </>
        )}
        <ChoiceFilter
          label="Seller"
          value={filters.seller}
          choices={sellers}
          onChange={(seller) => setFilters({ seller })}
        />
      </Box>
      <View period={period} onOpen={setSelection} />
      {selection && <VisitsDialog selection={selection} onClose={() => setSelection(null)} />}
    </Page>
  );
};
