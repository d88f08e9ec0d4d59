import { Box, Typography } from '@mui/material';
import { type ReportSummary, reportsApi } from '@sfr/contract';
import { firstOfMonth } from '@sfr/domain';

import { useOfficeQuery } from '../../../api';
import { ChoiceFilter, DayFilter, Loaded, Section } from '../../../components';
import { useFilters, useToday } from '../../../hooks';
import { ReportExportButtons } from '../ReportExportButtons';

import { HeadlineTotals } from './HeadlineTotals';
import { PeriodFilters } from './PeriodFilters';
import { ReportGrid } from './ReportGrid';

const capitalised = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

export const ReportView = ({ report }: { report: ReportSummary }) => {
  const { name, groupings, period } = report;
  const today = useToday();
  const [filters, setFilters] = useFilters({ by: '', from: firstOfMonth(today), to: today, asOf: today });
  const { from, to, asOf } = filters;
  const by = groupings.find((grouping) => grouping === filters.by) ?? groupings[0];
  const query = period === 'range' ? { by, from, to } : { by, asOf };
  const result = useOfficeQuery(reportsApi.run, { params: { name }, query });

  return (
    <Section
      flush
      title={report.title}
      hint={report.description}
      actions={<ReportExportButtons name={name} query={query} />}
    >
      <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1.5, p: 2, pt: 1 }}>
        {groupings.length > 1 && (
          <ChoiceFilter
            label="Group by"
            value={by ?? ''}
            onChange={(grouping) => setFilters({ by: grouping })}
            choices={groupings.map((grouping) => ({ value: grouping, label: capitalised(grouping) }))}
          />
        )}
        {period === 'range' ? (
          <PeriodFilters from={from} to={to} onChange={setFilters} />
        ) : (
          <>
            <DayFilter label="As of" value={asOf} onChange={(day) => setFilters({ asOf: day })} />
            <Typography variant="body2" color="textSecondary">
              {result.data?.table.subtitle}
            </Typography>
          </>
        )}
      </Box>
      <Loaded query={result}>
        {({ table }) => (
          <>
            {table.rows.length > 0 && (
              <Box sx={{ px: 2, pb: 2 }}>
                <HeadlineTotals table={table} />
              </Box>
            )}
            <ReportGrid table={table} loading={result.isFetching} />
          </>
        )}
      </Loaded>
    </Section>
  );
};
