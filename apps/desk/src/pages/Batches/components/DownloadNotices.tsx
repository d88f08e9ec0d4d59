import { Alert, AlertTitle } from '@mui/material';
import { type BatchDetail, sessionApi } from '@sfr/contract';

import { useOfficeQuery } from '../../../api';
import { useT } from '../../../hooks';
import type { DownloadFault } from '../useBatchDownload';
import { batchWords } from '../words';

export const DownloadFaultAlert = ({ batch, fault }: { batch: number; fault: DownloadFault }) => {
  const t = useT();
  return (
    <Alert severity="error">
      <AlertTitle>{t(fault.isSaved ? batchWords.notRecorded : batchWords.notArrived, { batch })}</AlertTitle>
      {t(fault.why)}
    </Alert>
  );
};

/** Names whoever else has the files that the reader has, since only one of them may import them. */
export const OtherHolders = ({ batch: { number, holders } }: { batch: BatchDetail }) => {
  const t = useT();
  const reader = useOfficeQuery(sessionApi.current).data?.session?.email;
  const names = holders.map(({ by }) => by).filter((by) => by !== reader);
  if (reader === undefined || names.length === 0 || names.length === holders.length) return null;
  return <Alert severity="warning">{t(batchWords.othersHaveIt, { names, count: names.length, batch: number })}</Alert>;
};
