import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Button } from '@mui/material';
import { batchesApi, exportOutcomeSchema, profileApi, progressOf } from '@sfr/contract';
import type { BatchKind } from '@sfr/domain';
import { usualFormat } from '@sfr/exchange/portable';
import { useState } from 'react';
import { Link } from 'react-router';

import { useOfficeJob, useOfficeQuery } from '../../api';
import { ChoiceFilter, DayFilter, FilterBar, JobProgressBar, Loaded, Page } from '../../components';
import { useFilters, useNotify, useSellerChoices, useT, useCan } from '../../hooks';
import { KindTabs, useBatchKind } from '../Batches/components/KindTabs';
import { useBatchDownload } from '../Batches/useBatchDownload';
import { countWords } from '../Batches/words';
import { formatChoices } from '../Profile/formatChoices';

import { CheckResult } from './components/CheckResult';
import { type Outcome, OutcomeAlerts, UndeliveredAlert } from './components/OutcomeAlerts';
import { useRememberedExport } from './lastExport';
import { exportWords } from './words';

const DOWNLOADING = progressOf({ code: 'export_downloading' });

const ExportOf = ({ kind }: { kind: BatchKind }) => {
  const t = useT();
  const can = useCan();
  const [filters, setFilters] = useFilters({ format: '', to: '', seller: '' });
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [isExporting, setExporting] = useState(false);
  const profile = useOfficeQuery(profileApi.get).data?.profile;
  const check = useOfficeQuery(batchesApi.check, { query: { kind, ...filters } });
  const job = useOfficeJob(batchesApi.start, exportOutcomeSchema);
  const { download } = useBatchDownload();
  const sellers = useSellerChoices();
  const notify = useNotify();
  useRememberedExport();

  const exportNow = async () => {
    const { format, to, seller } = filters;
    const made = await job.run({
      body: { kind, format: format || undefined, to: to || undefined, seller: seller || undefined },
    });
    setOutcome({ ...made, fault: made.batch && (await download(made.batch.number)) });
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
  const customers = check.data?.customers ?? 0;
  const labelOf = () => {
    if (undelivered) return t(exportWords.downloadBatch, { batch: undelivered.number });
    if (ready > 0) return t(exportWords.exportSome, { what: t(countWords[kind], { count: ready }) });
    return customers > 0 ? t(exportWords.exportCustomers, { count: customers }) : t(exportWords.title);
  };
  const button = can(batchesApi.start) && (
    <Button
      variant="contained"
      startIcon={<DownloadIcon />}
      disabled={!isSettled || (ready + customers === 0 && !undelivered)}
      onClick={start}
    >
      {labelOf()}
    </Button>
  );

  return (
    <Page title={t(exportWords.title)} purpose={t(exportWords.purpose, { kind })} actions={button}>
      <KindTabs />
      <JobProgressBar progress={job.progress ?? (isExporting ? DOWNLOADING : null)} />
      {outcome && <OutcomeAlerts kind={kind} outcome={outcome} />}
      {undelivered && <UndeliveredAlert batch={undelivered} />}
      <FilterBar>
        <ChoiceFilter
          label={t(exportWords.format)}
          value={filters.format || (profile ? usualFormat(kind, profile) : '')}
          choices={profile ? formatChoices(t, profile, kind) : []}
          onChange={(format) => setFilters({ format })}
        />
        <DayFilter label={t(exportWords.upTo, { kind })} value={filters.to} onChange={(to) => setFilters({ to })} />
        <ChoiceFilter
          label={t(exportWords.seller)}
          value={filters.seller}
          choices={sellers}
          onChange={(seller) => setFilters({ seller })}
        />
        <Button component={Link} to="/profile" sx={{ ml: 'auto' }}>
          {t(exportWords.changeProfile)}
        </Button>
      </FilterBar>
      <Loaded query={check}>{(data) => <CheckResult kind={kind} check={data} />}</Loaded>
    </Page>
  );
};

export const ExportPage = () => {
  const kind = useBatchKind();
  return <ExportOf key={kind} kind={kind} />;
};
