import { Tab, Tabs } from '@mui/material';
import { addDays, AT_RISK_STREAK, isDay, LOSS_GROUPINGS, NO_SALE_GROUPINGS, VISIT_GROUPINGS } from '@sfr/domain';
import { reportWords, groupingWords } from '@sfr/messages';
import { useState } from 'react';

import { ChoiceFilter, FilterBar, Page, PeriodFilters, ReportExportButtons } from '../../components';
import { useFilters, useSellerChoices, useToday, useT } from '../../hooks';

import { AtRiskView } from './components/AtRiskView';
import { LostView } from './components/LostView';
import { NoSalesView } from './components/NoSalesView';
import { RatesView } from './components/RatesView';
import { VisitsDialog } from './components/VisitsDialog';
import { type Selection } from './selection';
import { analysisWords } from './words';

/** Two whole weeks, so that this period and the one before hold the same weekdays. */
const DEFAULT_DAYS = 14;

const STREAKS = [2, 3, 4, 5];

const VIEWS = [
  { name: 'no-sales', label: reportWords.noSales, report: { name: 'no-sales', groupings: NO_SALE_GROUPINGS } },
  { name: 'lost', label: analysisWords.lost, report: { name: 'lost-sales', groupings: LOSS_GROUPINGS } },
  { name: 'rates', label: analysisWords.rates, report: { name: 'visits', groupings: VISIT_GROUPINGS } },
  { name: 'at-risk', label: analysisWords.atRisk, report: null },
] as const;

const groupingAmong = <Grouping extends string>(groupings: readonly [Grouping, ...Grouping[]], wanted: string) =>
  groupings.find((grouping) => grouping === wanted) ?? groupings[0];

export const VisitsPage = () => {
  const t = useT();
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
      title={t(analysisWords.title)}
      purpose={t(analysisWords.purpose)}
      actions={report && <ReportExportButtons name={report.name} query={{ ...period, by }} />}
    >
      <Tabs
        variant="scrollable"
        aria-label={t(analysisWords.views)}
        value={name}
        onChange={(_, view: string) => setFilters({ view })}
      >
        {VIEWS.map((view) => (
          <Tab key={view.name} value={view.name} label={t(view.label)} />
        ))}
      </Tabs>
      <FilterBar>
        {report ? (
          <ChoiceFilter
            label={t(analysisWords.groupBy)}
            value={by}
            choices={report.groupings.map((value) => ({ value, label: t(groupingWords[value]) }))}
            onChange={(value) => setFilters({ by: value })}
          />
        ) : (
          <ChoiceFilter
            label={t(analysisWords.inARowFilter)}
            value={filters.inARow}
            choices={STREAKS.map((count) => ({ value: String(count), label: t(analysisWords.orMore, { count }) }))}
            onChange={(inARow) => setFilters({ inARow })}
          />
        )}
        <ChoiceFilter
          label={t(groupingWords.seller)}
          value={filters.seller}
          choices={sellers}
          onChange={(seller) => setFilters({ seller })}
        />
        {report && <PeriodFilters from={filters.from} to={filters.to} onChange={setFilters} />}
      </FilterBar>
      {name === 'no-sales' && <NoSalesView {...shared} by={groupingAmong(NO_SALE_GROUPINGS, by)} />}
      {name === 'lost' && <LostView {...shared} by={groupingAmong(LOSS_GROUPINGS, by)} />}
      {name === 'rates' && <RatesView {...shared} by={groupingAmong(VISIT_GROUPINGS, by)} />}
      {name === 'at-risk' && <AtRiskView {...shared} inARow={filters.inARow} />}
      {selection && <VisitsDialog selection={selection} onClose={() => setSelection(null)} />}
    </Page>
  );
};
