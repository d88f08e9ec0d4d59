import { Alert, Button } from '@mui/material';
import { importsApi, receivablesApi } from '@sfr/contract';
import { AGEING_GROUPINGS, ageingRowLabel, isDay } from '@sfr/domain';
import { groupingWords } from '@sfr/messages';
import { useMemo, useState } from 'react';
import { Link } from 'react-router';

import { useOfficeQuery } from '../../api';
import { ChoiceFilter, DayFilter, FilterBar, Loaded, Page, ReportExportButtons } from '../../components';
import { useCan, useFilters, useFormats, useToday, useT } from '../../hooks';

import { AgeingCharts } from './components/AgeingCharts';
import { AgeingStats } from './components/AgeingStats';
import { AgeingTable } from './components/AgeingTable';
import { DocumentsDialog } from './components/DocumentsDialog';
import { PortfolioAge } from './components/PortfolioAge';
import type { Selection } from './selection';
import { ageingPageWords } from './words';

export const AgeingPage = () => {
  const t = useT();
  const formats = useFormats();
  const can = useCan();
  const today = useToday();
  const [filters, setFilters] = useFilters({ by: 'customer', asOf: today });
  const [selection, setSelection] = useState<Selection | null>(null);

  const by = AGEING_GROUPINGS.find((grouping) => grouping === filters.by) ?? 'customer';
  const asOf = isDay(filters.asOf) ? filters.asOf : today;
  const ageing = useOfficeQuery(receivablesApi.ageing, { query: { by, asOf } });

  const ageingInWords = useMemo(
    () =>
      ageing.data && {
        ...ageing.data,
        rows: ageing.data.rows.map((row) => ({ ...row, label: ageingRowLabel(row, by, t) })),
      },
    [ageing.data, by, t],
  );

  const keptDays = (ageing.data?.keptDays ?? []).filter((day) => day !== today);
  const books = [
    { value: '', label: t(ageingPageWords.anotherDay) },
    { value: today, label: t(ageingPageWords.today) },
    ...keptDays.map((day) => ({ value: day, label: formats.day(day) })),
  ];

  const groupings = AGEING_GROUPINGS.map((value) => ({ value, label: t(groupingWords[value]) }));
  const importLink = can(importsApi.importFile, { kind: 'portfolio' }) && (
    <Button component={Link} to="/imports?kind=portfolio" color="inherit" size="small">
      {t(ageingPageWords.import)}
    </Button>
  );

  return (
    <Page
      title={t(ageingPageWords.title)}
      purpose={t(ageingPageWords.purpose)}
      actions={<ReportExportButtons name="ageing" query={{ by, asOf }} disabled={!ageing.data?.portfolioAsOf} />}
    >
      <FilterBar>
        <ChoiceFilter
          label={t(ageingPageWords.groupBy)}
          value={by}
          choices={groupings}
          onChange={(value) => setFilters({ by: value })}
        />
        <DayFilter label={t(ageingPageWords.asOf)} value={filters.asOf} onChange={(day) => setFilters({ asOf: day })} />
        {keptDays.length > 0 && (
          <ChoiceFilter
            label={t(ageingPageWords.kept)}
            value={asOf}
            choices={books}
            onChange={(day) => day && setFilters({ asOf: day })}
          />
        )}
      </FilterBar>
      <Loaded query={{ ...ageing, data: ageingInWords }}>
        {(answer) =>
          answer.portfolioAsOf === null ? (
            <Alert severity="warning" action={importLink}>
              {t(ageingPageWords.noPortfolio)}
            </Alert>
          ) : (
            <>
              <PortfolioAge day={answer.day} portfolioAsOf={answer.portfolioAsOf} action={importLink} />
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
