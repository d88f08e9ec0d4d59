import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Alert, AlertTitle, Button, Link } from '@mui/material';
import { type Batch, batchesApi, type ExportOutcome, exportOutcomeSchema, profileApi } from '@sfr/contract';
import { countOf } from '@sfr/domain';
import { useState } from 'react';
import { Link as RouterLink } from 'react-router';

import { useOfficeJob, useOfficeQuery } from '../../api';
import { ChoiceFilter, DayFilter, FilterBar, JobProgressBar, Loaded, Page } from '../../components';
import { useFilters, useFormats, useNotify, useSellerChoices, useT } from '../../hooks';
import { useBatchDownload } from '../Batches/useBatchDownload';
import { formatChoices } from '../Profile/formatChoices';

import { CheckResult } from './components/CheckResult';
import { OutcomeAlert } from './components/OutcomeAlert';
import { useRememberedExport } from './lastExport';

const UndeliveredAlert = ({ batch }: { batch: Batch }) => {
  const formats = useFormats();
  return (
    <Alert severity="warning">
      <AlertTitle>Batch {batch.number} comes first</AlertTitle>
      It was made {formats.moment(batch.createdAt)} by {batch.createdBy} with {countOf(batch.orders, 'order')}, and was
      never written, downloaded or acknowledged. Download it, or{' '}
      <Link component={RouterLink} color="inherit" to={`/batches?batch=${batch.number}`}>
        open it
      </Link>{' '}
      to void it.
    </Alert>
  );
};

export const ExportPage = () => {
  const [filters, setFilters] = useFilters({ format: '', to: '', seller: '' });
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);
  const [isExporting, setExporting] = useState(false);
  const profile = useOfficeQuery(profileApi.get).data?.profile;
  const check = useOfficeQuery(batchesApi.check, { query: filters });
  const job = useOfficeJob(batchesApi.start, exportOutcomeSchema);
  const { download } = useBatchDownload();
  const sellers = useSellerChoices();
  const t = useT();
  const notify = useNotify();
  useRememberedExport();

  const exportNow = async () => {
    const { format, to, seller } = filters;
    const made = await job.run({
      body: { format: format || undefined, to: to || undefined, seller: seller || undefined },
    });
    if (made.batch) await download(made.batch.number);
    setOutcome(made);
  };

  const start = () => {
    setOutcome(null);
    setExporting(true);
    exportNow()
      .catch(notify.failure)
      .finally(() => setExporting(false));
  };

  const isSettled = !isExporting && !check.isFetching && !check.failure;
  const undelivered = isSettled ? check.data?.undelivered : null;
  const ready = check.data?.ready.orders ?? 0;
  const label = ready === 0 ? 'Export' : `Export ${countOf(ready, 'order')}`;
  const button = (
    <Button
      variant="contained"
      startIcon={<DownloadIcon />}
      disabled={!isSettled || (ready === 0 && !undelivered)}
      onClick={start}
    >
      {undelivered ? `Download batch ${undelivered.number}` : label}
    </Button>
  );

  return (
    <Page title="Export" purpose="Send the waiting orders to accounting. Each order goes out once." actions={button}>
      <JobProgressBar progress={job.progress ?? (isExporting ? { step: 'Downloading', done: 0, total: null } : null)} />
      {outcome && <OutcomeAlert outcome={outcome} />}
      {undelivered && <UndeliveredAlert batch={undelivered} />}
      <FilterBar>
        <ChoiceFilter
          label="Format"
          value={filters.format || (profile?.format ?? '')}
          choices={profile ? formatChoices(t, profile, 'orders') : []}
          onChange={(format) => setFilters({ format })}
        />
        <DayFilter label="Orders dated up to" value={filters.to} onChange={(to) => setFilters({ to })} />
        <ChoiceFilter
          label="Seller"
          value={filters.seller}
          choices={sellers}
          onChange={(seller) => setFilters({ seller })}
        />
        <Button component={RouterLink} to="/profile" sx={{ ml: 'auto' }}>
          Change the profile
        </Button>
      </FilterBar>
      <Loaded query={check}>
        {(data) => <CheckResult check={data} documentPrefix={profile?.documentPrefix ?? ''} />}
      </Loaded>
    </Page>
  );
};
