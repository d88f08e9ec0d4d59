import { Alert, Button } from '@mui/material';
import { receivablesApi } from '@sfr/contract';
import { AGEING_GROUPING_LABELS, AGEING_GROUPINGS, isDay } from '@sfr/domain';
import { useState } from 'react';
import { Link } from 'react-router';

import { useOfficeQuery } from '../../api';
import { ChoiceFilter, DayFilter, FilterBar, Loaded, Page, ReportExportButtons } from '../../components';
import { useFilters, useFormats, useToday } from '../../hooks';

import { AgeingCharts } from './components/AgeingCharts';
import { AgeingStats } from './components/AgeingStats';
import { AgeingTable } from './components/AgeingTable';
import { DocumentsDialog } from './components/DocumentsDialog';
import { PortfolioAge } from './components/PortfolioAge';
import type { Selection } from './selection';

const GROUPINGS = AGEING_GROUPINGS.map((value) => ({ value, label: AGEING_GROUPING_LABELS[value] }));

const IMPORT_LINK = (
  <Button component={Link} to="/imports?kind=portfolio" color="inherit" size="small">
    Import the portfolio
  </Button>
);

export const AgeingPage = () => {
  const formats = useFormats();
  const today = useToday();
  const [filters, setFilters] = useFilters({ by: 'customer', asOf: today });
  const [selection, setSelection] = useState<Selection | null>(null);

  const by = AGEING_GROUPINGS.find((grouping) => grouping === filters.by) ?? 'customer';
  const asOf = isDay(filters.asOf) ? filters.asOf : today;
  const ageing = useOfficeQuery(receivablesApi.ageing, { query: { by, asOf } });

  const keptDays = (ageing.data?.keptDays ?? []).filter((day) => day !== today);
  const books = [
    { value: '', label: 'Another day' },
    { value: today, label: 'Today' },
    ...keptDays.map((day) => ({ value: day, label: formats.day(day) })),
  ];

  return (
    <Page
      title="Ageing"
      purpose="What customers owe and for how long. Click a figure or a bar to see its documents."
      actions={<ReportExportButtons name="ageing" query={{ by, asOf }} disabled={!ageing.data?.portfolioAsOf} />}
    >
      <FilterBar>
        <ChoiceFilter label="Group by" value={by} choices={GROUPINGS} onChange={(value) => setFilters({ by: value })} />
        <DayFilter label="As of" value={filters.asOf} onChange={(day) => setFilters({ asOf: day })} />
        {keptDays.length > 0 && (
          <ChoiceFilter
            label="Kept portfolios"
            value={asOf}
            choices={books}
            onChange={(day) => day && setFilters({ asOf: day })}
          />
        )}
      </FilterBar>
      <Loaded query={ageing}>
        {(answer) =>
          answer.portfolioAsOf === null ? (
            <Alert severity="warning" action={IMPORT_LINK}>
              No portfolio loaded. Until there is one, neither the office nor the sellers can see what is owed.
            </Alert>
          ) : (
            <>
              <PortfolioAge day={answer.day} portfolioAsOf={answer.portfolioAsOf} action={IMPORT_LINK} />
              <AgeingStats ageing={answer} />
              {answer.rows.length > 0 && <AgeingCharts ageing={answer} by={by} onOpen={setSelection} />}
              <AgeingTable ageing={answer} by={by} loading={ageing.isFetching} onOpen={setSelection} />
              {selection && (
                <DocumentsDialog ageing={answer} by={by} selection={selection} onClose={() => setSelection(null)} />
              )}
            </>
          )
        }
      </Loaded>
    </Page>
  );
};
