import { Tab, Tabs } from '@mui/material';
import { reportsApi, type ReportSummary } from '@sfr/contract';
import { type ReportTable } from '@sfr/domain';

import { useOfficeQuery } from '../../api';
import { Loaded, Page, ReportExportButtons, Section, Stat, StatRow } from '../../components';
import { useLanguage, useT, useFormats } from '../../hooks';

import { ReportFilters } from './components/ReportFilters';
import { ReportGrid } from './components/ReportGrid';
import { totalsOf } from './totalsOf';
import { useReportFilters } from './useReportFilters';
import { reportsPageWords } from './words';

/** A batch's own dialog has the others. */
const isByDays = ({ period }: ReportSummary) => period !== 'batch';

const MOST_SHOWN = 4;

/** A report ends in the figures that matter most, and its totals can be a long scroll away. */
const HeadlineTotals = ({ table }: { table: ReportTable }) => (
  <StatRow>
    {totalsOf(table, useFormats())
      .slice(-MOST_SHOWN)
      .map(([label, value]) => (
        <Stat key={label} label={label} value={value} />
      ))}
  </StatRow>
);

export const ReportsPage = () => {
  const t = useT();
  const { locale } = useLanguage();
  const reports = useOfficeQuery(reportsApi.list, { query: { locale } });
  const { report, query, setFilters } = useReportFilters(reports.data?.filter(isByDays));
  const result = useOfficeQuery(
    reportsApi.run,
    report ? { params: { name: report.name }, query: { ...query, locale } } : null,
  );

  return (
    <Page
      title={t(reportsPageWords.title)}
      purpose={t(reportsPageWords.purpose)}
      actions={report && <ReportExportButtons name={report.name} query={query} disabled={!result.data} />}
    >
      <Loaded query={reports}>
        {(summaries) => (
          <Tabs
            aria-label={t(reportsPageWords.title)}
            value={report?.name}
            onChange={(_event, name: string) => setFilters({ name, by: '' })}
          >
            {summaries.filter(isByDays).map(({ name, title }) => (
              <Tab key={name} value={name} label={title} />
            ))}
          </Tabs>
        )}
      </Loaded>
      {report && (
        <>
          <ReportFilters report={report} query={query} onChange={setFilters} />
          <Loaded query={result}>
            {({ table }) => (
              <>
                {table.rows.length > 0 && <HeadlineTotals table={table} />}
                <Section flush title={table.title} hint={`${table.subtitle}. ${report.description}`}>
                  <ReportGrid table={table} loading={result.isFetching} />
                </Section>
              </>
            )}
          </Loaded>
        </>
      )}
    </Page>
  );
};
