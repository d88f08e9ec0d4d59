import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Alert, Box, Button, Typography } from '@mui/material';
import { type BatchDetail, batchesApi } from '@sfr/contract';
import { useState } from 'react';
import { Link } from 'react-router';

import { useOfficeQuery } from '../../../api';
import { DetailDialog, Loaded } from '../../../components';
import { useFormats } from '../../../hooks';
import { CheckList } from '../../Export/components/CheckList';
import { DocumentLinks } from '../../Orders/components/DocumentLinks';
import { Facts } from '../../Orders/components/Facts';
import { useBatchDownload } from '../useBatchDownload';

import { BatchFiles } from './BatchFiles';
import { BatchStatusChip } from './BatchStatusChip';
import { ControlTotalStats } from './ControlTotalStats';
import { VoidDialog } from './VoidDialog';

const BatchActions = ({ batch: { number, status, deliveredAt, files } }: { batch: BatchDetail }) => {
  const [isVoiding, setVoiding] = useState(false);
  const { download, isDownloading } = useBatchDownload();
  return (
    <>
      {status !== 'voided' && (
        <Button color="error" onClick={() => setVoiding(true)}>
          Void batch
        </Button>
      )}
      <Button component={Link} to={`/orders?batch=${number}`}>
        See its orders
      </Button>
      <Button
        variant="contained"
        startIcon={<DownloadIcon />}
        disabled={isDownloading}
        onClick={() => download(number)}
      >
        {deliveredAt === null ? 'Download' : 'Download again'}
        {files.length > 1 && ' as zip'}
      </Button>
      {isVoiding && <VoidDialog batch={number} subject={`batch ${number}`} onClose={() => setVoiding(false)} />}
    </>
  );
};

const BatchBody = ({ batch }: { batch: BatchDetail }) => {
  const formats = useFormats();
  const { deliveredAt, documentPrefix, checkItems } = batch;
  const days = [...new Set([batch.firstDate, batch.lastDate])].map(formats.day);
  return (
    <>
      <Facts
        facts={[
          ['Status', <BatchStatusChip key="status" status={batch.status} />],
          ['Format', batch.formatLabel],
          ['Orders dated', days.join(' to ')],
          ['Made', `${formats.moment(batch.createdAt)} by ${batch.createdBy}`],
          ['Delivered', deliveredAt === null ? 'Not yet' : `${formats.moment(deliveredAt)} to ${batch.deliveredBy}`],
        ]}
      />
      <ControlTotalStats totals={batch} />
      {batch.voids.map(({ number, at, by, reason, orders, total, documents }) => (
        <Alert key={number} severity="error" sx={{ overflowWrap: 'anywhere' }}>
          <strong>Voided</strong> {formats.moment(at)} by {by}: {reason}
          {orders > 0 && (
            <Typography variant="body2" sx={{ mt: 0.5 }}>
              {formats.money(total)} in <DocumentLinks documents={documents} count={orders} prefix={documentPrefix} />.
              The files below still hold what was voided.
            </Typography>
          )}
        </Alert>
      ))}
      <BatchFiles batch={batch} />
      {checkItems.length > 0 && (
        <Box component="section">
          <Typography variant="h3" sx={{ mb: 1 }}>
            What the check said at the time
          </Typography>
          <CheckList items={checkItems} documentPrefix={documentPrefix} />
        </Box>
      )}
    </>
  );
};

export const BatchDialog = ({ batch, onClose }: { batch: string; onClose: () => void }) => {
  const query = useOfficeQuery(batchesApi.get, { params: { batch } });
  return (
    <DetailDialog
      title={`Batch ${batch}`}
      actions={query.data && <BatchActions batch={query.data} />}
      onClose={onClose}
    >
      <Loaded query={query}>{(detail) => <BatchBody batch={detail} />}</Loaded>
    </DetailDialog>
  );
};
