import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Alert, Box, Button, Typography } from '@mui/material';
import { type BatchDetail, batchesApi } from '@sfr/contract';
import { periodLabel } from '@sfr/domain';
import { formatLabel } from '@sfr/exchange/portable';
import { type ReactNode, useState } from 'react';
import { Link } from 'react-router';

import { useOfficeQuery } from '../../../api';
import { DetailDialog, Loaded } from '../../../components';
import { useT, useCan } from '../../../hooks';
import { CheckList } from '../../Export/components/CheckList';
import { Facts } from '../../Orders/components/Facts';
import { type DownloadFault, useBatchDownload } from '../useBatchDownload';
import { batchWords } from '../words';

import { BatchFiles } from './BatchFiles';
import { BatchStatusChip } from './BatchStatusChip';
import { ControlTotalStats } from './ControlTotalStats';
import { DocumentLinks } from './DocumentLinks';
import { DownloadFaultAlert, OtherHolders } from './DownloadNotices';
import { LoadLists } from './LoadLists';
import { VoidDialog } from './VoidDialog';

interface ActionsProps {
  batch: BatchDetail;
  isDownloading: boolean;
  onDownload: () => void;
}

const BatchActions = ({
  batch: { number, kind, status, deliveredAt, files },
  isDownloading,
  onDownload,
}: ActionsProps) => {
  const t = useT();
  const can = useCan();
  const [isVoiding, setVoiding] = useState(false);
  const [first, again] =
    files.length > 1
      ? [batchWords.downloadZip, batchWords.downloadZipAgain]
      : [batchWords.download, batchWords.downloadAgain];
  return (
    <>
      {status !== 'voided' && can(batchesApi.void) && (
        <Button color="error" onClick={() => setVoiding(true)}>
          {t(batchWords.voidBatch)}
        </Button>
      )}
      <Button component={Link} to={`/${kind === 'orders' ? 'orders' : 'collections'}?batch=${number}`}>
        {t(batchWords.seeContents, { kind })}
      </Button>
      {can(batchesApi.download) && (
        <Button variant="contained" startIcon={<DownloadIcon />} disabled={isDownloading} onClick={onDownload}>
          {t(deliveredAt === null ? first : again)}
        </Button>
      )}
      {isVoiding && (
        <VoidDialog
          batch={number}
          subject={t(batchWords.wholeBatch, { batch: number })}
          onClose={() => setVoiding(false)}
        />
      )}
    </>
  );
};

const BatchBody = ({ batch, children }: { batch: BatchDetail; children: ReactNode }) => {
  const t = useT();
  const { kind, deliveredAt, deliveredBy, checkItems } = batch;
  return (
    <>
      <Facts
        facts={[
          [t(batchWords.status), <BatchStatusChip key="status" status={batch.status} />],
          [t(batchWords.format), t(formatLabel(batch.format))],
          [t(batchWords.dated, { kind }), periodLabel({ from: batch.firstDate, to: batch.lastDate }, t)],
          [t(batchWords.made), t(batchWords.madeBy, { at: batch.createdAt, by: batch.createdBy })],
          [
            t(batchWords.delivered),
            deliveredAt === null
              ? t(batchWords.notYet)
              : t(batchWords.deliveredTo, { at: deliveredAt, by: deliveredBy ?? '' }),
          ],
        ]}
      />
      <OtherHolders batch={batch} />
      <ControlTotalStats kind={kind} totals={batch} />
      {batch.voids.map(({ number, at, by, why, orders, total, documents }) => (
        <Alert key={number} severity="error" sx={{ overflowWrap: 'anywhere' }}>
          {t(batchWords.voidedBy, { at, by, why })}
          {orders > 0 && (
            <Typography variant="body2" sx={{ mt: 0.5 }}>
              <DocumentLinks documents={documents} count={orders} naming={batch} />.{' '}
              {t(batchWords.voidedWorth, { total })}
            </Typography>
          )}
        </Alert>
      ))}
      {children}
      {kind === 'orders' && batch.status !== 'voided' && batch.lines > 0 && <LoadLists batch={batch.number} />}
      {checkItems.length > 0 && (
        <Box component="section">
          <Typography variant="h3" sx={{ mb: 1 }}>
            {t(batchWords.checkThen)}
          </Typography>
          <CheckList items={checkItems} naming={batch} />
        </Box>
      )}
    </>
  );
};

export const BatchDialog = ({ batch, onClose }: { batch: string; onClose: () => void }) => {
  const t = useT();
  const query = useOfficeQuery(batchesApi.get, { params: { batch } });
  const { download, isDownloading } = useBatchDownload();
  const [fault, setFault] = useState<DownloadFault | null>(null);
  const start = (file?: number) => void download(Number(batch), file).then(setFault);

  return (
    <DetailDialog
      title={t(batchWords.numbered, { batch })}
      actions={
        query.data && <BatchActions batch={query.data} isDownloading={isDownloading} onDownload={() => start()} />
      }
      onClose={onClose}
    >
      <Loaded query={query}>
        {(detail) => (
          <BatchBody batch={detail}>
            {fault && <DownloadFaultAlert batch={detail.number} fault={fault} />}
            <BatchFiles batch={detail} isDownloading={isDownloading} onDownload={start} />
          </BatchBody>
        )}
      </Loaded>
    </DetailDialog>
  );
};
