import { Tab, Tabs } from '@mui/material';
import { reportsApi } from '@sfr/contract';

import { useOfficeQuery } from '../../api';
import { Loaded, Page } from '../../components';
import { useFilters } from '../../hooks';

import { ReportView } from './components/ReportView';

export const ReportsPage = () => {
  const reports = useOfficeQuery(reportsApi.list);
  const [filters, setFilters] = useFilters({ name: '', by: '' });
  const chosen = reports.data?.find(({ name }) => name === filters.name) ?? reports.data?.[0];

  return (
    <Page title="Reports" purpose="The company's figures, to read here, print, or take to a spreadsheet.">
      <Loaded query={reports}>
        {(summaries) => (
          <Tabs
            aria-label="Reports"
            variant="scrollable"
            value={chosen?.name}
            onChange={(_event, name: string) => setFilters({ name, by: '' })}
          >
            {summaries.map(({ name, title }) => (
              <Tab key={name} value={name} label={title} />
            ))}
          </Tabs>
        )}
      </Loaded>
      {chosen && <ReportView key={chosen.name} report={chosen} />}
    </Page>
  );
};
