import { Tab, Tabs } from '@mui/material';
import { addDays, AT_RISK_STREAK, isDay, NO_SALE_GROUPINGS, VISIT_GROUPINGS } from '@sfr/domain';
import { useState } from 'react';

import { ChoiceFilter, FilterBar, Page, PeriodFilters, ReportExportButtons } from '../../components';
import { useFilters, useSellerChoices, useToday } from '../../hooks';

import { AtRiskView } from './components/AtRiskView';
import { NoSalesView } from './components/NoSalesView';
import { RatesView } from './components/RatesView';
import { VisitsDialog } from './components/VisitsDialog';
import { GROUPING_LABELS, type Selection } from './selection';

/** Two whole weeks, so that this period and the one before hold the same weekdays. */
const DEFAULT_DAYS = 14;

const STREAKS = [2, 3, 4, 5].map((count) => ({ value: String(count), label: `${count} or more` }));

const VIEWS = [
  { name: 'no-sales', label: 'No-sales', report: { name: 'no-sales', groupings: NO_SALE_GROUPINGS } },
  { name: 'rates', label: 'Strike rate and coverage', report: { name: 'visits', groupings: VISIT_GROUPINGS } },
  { name: 'at-risk', label: 'Customers at risk', report: null },
] as const;

const groupingAmong = <Grouping extends string>(groupings: readonly [Grouping, ...Grouping[]], wanted: string) =>
  groupings.find((grouping) => grouping === wanted) ?? groupings[0];

export const VisitsPage = () => {
  const today = useToday();
  const sellers = useSellerChoices();
  const days = { from: addDays(today, 1 - DEFAULT_DAYS), to: today };
  const [filters, setFilters] = useFilters({ ...days, view: '', by: '', seller: '', inARow: String(AT_RISK_STREAK) });
  const [selection, setSelection] = useState<Selection | null>(null);

  const { name, report } = VIEWS.find((view) => view.name === filters.view) ?? VIEWS[0];
  const by = report ? groupingAmong(report.groupings, filters.by) : '';
  const period = {
    from: isDay(filters.from) ? filters.from : days.from,
    to: isDay(filters.to) ? filters.to : days.to,
    seller: filters.seller || undefined,
  };
  const shared = { period, onOpen: setSelection };

  return (
    <Page
      title="Visits"
      purpose="Why visits end without a sale, and how routes are kept. Click a row to see its visits."
      actions={report && <ReportExportButtons name={report.name} query={{ ...period, by }} />}
    >
      <Tabs aria-label="Analysis" value={name} onChange={(_, view: string) => setFilters({ view })}>
        {VIEWS.map((view) => (
          <Tab key={view.name} value={view.name} label={view.label} />
        ))}
      </Tabs>
      <FilterBar>
        {report ? (
          <ChoiceFilter
            label="Group by"
            value={by}
            choices={report.groupings.map((value) => ({ value, label: GROUPING_LABELS[value] }))}
            onChange={(value) => setFilters({ by: value })}
          />
        ) : (
          <ChoiceFilter
            label="No-sales in a row"
            value={filters.inARow}
            choices={STREAKS}
            onChange={(inARow) => setFilters({ inARow })}
          />
        )}
        <ChoiceFilter
          label="Seller"
          value={filters.seller}
          choices={sellers}
          onChange={(seller) => setFilters({ seller })}
        />
        {report && <PeriodFilters from={filters.from} to={filters.to} onChange={setFilters} />}
      </FilterBar>
      {name === 'no-sales' && <NoSalesView {...shared} by={groupingAmong(NO_SALE_GROUPINGS, by)} />}
      {name === 'rates' && <RatesView {...shared} by={groupingAmong(VISIT_GROUPINGS, by)} />}
      {name === 'at-risk' && <AtRiskView {...shared} inARow={filters.inARow} />}
      {selection && <VisitsDialog selection={selection} onClose={() => setSelection(null)} />}
    </Page>
  );
};
