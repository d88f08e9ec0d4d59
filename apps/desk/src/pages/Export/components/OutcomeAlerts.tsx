import { Alert, AlertTitle, Button } from '@mui/material';
import { type Batch, batchesApi, type ExportOutcome } from '@sfr/contract';
import type { BatchKind } from '@sfr/domain';
import type { Translator } from '@sfr/messages';
import { useEffect, useEffectEvent } from 'react';
import { Link } from 'react-router';

import { useOfficeQuery } from '../../../api';
import { useT } from '../../../hooks';
import { DownloadFaultAlert, OtherHolders } from '../../Batches/components/DownloadNotices';
import type { DownloadFault } from '../../Batches/useBatchDownload';
import { countWords } from '../../Batches/words';
import { exportWords } from '../words';

/** Whoever pressed Export at the same moment may have the file a little later. */
const LOOK_AGAIN_MS = [2_000, 6_000, 20_000];

export interface Outcome extends ExportOutcome {
  fault: DownloadFault | null;
}

const OpenBatch = ({ batch }: { batch: Batch }) => {
  const t = useT();
  return (
    <Button
      color="inherit"
      size="small"
      component={Link}
      to={`/batches?kind=${batch.kind}&batch=${batch.number}`}
      sx={{ whiteSpace: 'nowrap' }}
    >
      {t(exportWords.openBatch)}
    </Button>
  );
};

const contentsOf = ({ kind, orders }: Batch, t: Translator) => t(countWords[kind], { count: orders });

const totalsOf = (batch: Batch, t: Translator) => {
  const { kind, orders, subtotal: net, tax, total } = batch;
  if (orders === 0) return t(exportWords.onlyCustomers);
  const what = contentsOf(batch, t);
  return kind === 'orders'
    ? t(exportWords.orderTotals, { what, net, tax, total })
    : t(exportWords.paymentTotals, { what, total });
};

export const UndeliveredAlert = ({ batch }: { batch: Batch }) => {
  const t = useT();
  return (
    <Alert severity="warning" action={<OpenBatch batch={batch} />}>
      <AlertTitle>{t(exportWords.comesFirst, { batch: batch.number })}</AlertTitle>
      {t(exportWords.undelivered, { at: batch.createdAt, by: batch.createdBy, what: contentsOf(batch, t) })}
    </Alert>
  );
};

const WhoElseHasIt = ({ batch }: { batch: number }) => {
  const { data, refetch } = useOfficeQuery(batchesApi.get, { params: { batch } });
  const lookAgain = useEffectEvent(refetch);
  useEffect(() => {
    const timers = LOOK_AGAIN_MS.map((delay) => setTimeout(() => lookAgain(), delay));
    return () => timers.forEach(clearTimeout);
  }, []);
  return data && <OtherHolders batch={data} />;
};

export const OutcomeAlerts = ({
  kind,
  outcome: { batch, blocked, resumed, fault },
}: {
  kind: BatchKind;
  outcome: Outcome;
}) => {
  const t = useT();
  const leftWaiting = blocked.length > 0 && t(exportWords.leftWaiting, { kind, count: blocked.length });
  if (!batch)
    return (
      <Alert severity="info">
        {t(exportWords.noBatch, { kind })} {leftWaiting}
      </Alert>
    );
  if (fault) return <DownloadFaultAlert batch={batch.number} fault={fault} />;

  return (
    <>
      <Alert severity={leftWaiting ? 'warning' : 'success'} action={<OpenBatch batch={batch} />}>
        <AlertTitle>{t(resumed ? exportWords.cameFirst : exportWords.exported, { batch: batch.number })}</AlertTitle>
        {totalsOf(batch, t)} {leftWaiting}
      </Alert>
      <WhoElseHasIt batch={batch.number} />
    </>
  );
};
