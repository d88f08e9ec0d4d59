import { Tab, Tabs } from '@mui/material';
import { reportsApi } from '@sfr/contract';
import { DAYS_IN_TEXT } from '@sfr/domain';

import { useOfficeQuery } from '../../api';
import { Loaded, Page, ReportExportButtons, Section } from '../../components';
import { useFormats } from '../../hooks';

import { HeadlineTotals } from './components/HeadlineTotals';
import { ReportFilters } from './components/ReportFilters';
import { ReportGrid } from './components/ReportGrid';
import { useReportFilters } from './useReportFilters';

export const ReportsPage = () => {
  const formats = useFormats();
  const reports = useOfficeQuery(reportsApi.list);
  const { report, query, setFilters } = useReportFilters(reports.data);
  const result = useOfficeQuery(reportsApi.run, report ? { params: { name: report.name }, query } : null);

  return (
    <Page
      title="Reports"
      purpose="The company's figures, to read here, print, or take to a spreadsheet."
      actions={report && <ReportExportButtons name={report.name} query={query} disabled={!result.data} />}
    >
      <Loaded query={reports}>
        {(summaries) => (
          <Tabs
            aria-label="Reports"
            value={report?.name}
            onChange={(_event, name: string) => setFilters({ name, by: '' })}
          >
            {summaries.map(({ name, title }) => (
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
                <Section
                  flush
                  title={table.title}
                  hint={`${table.subtitle.replace(DAYS_IN_TEXT, (day) => formats.day(day))}. ${report.description}`}
                >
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
