import { Box, Button, Card, Chip, Pagination, Typography } from '@mui/material';
import type { BatchDetail, BatchFile } from '@sfr/contract';
import { countOf, documentLabel } from '@sfr/domain';
import { useState } from 'react';

import { useFormats } from '../../../hooks';
import { useBatchDownload } from '../useBatchDownload';

import { VoidDialog } from './VoidDialog';

const FILES_PER_PAGE = 5;

const contentOf = ({ orders, firstDocument, lastDocument }: BatchFile, prefix: string): string => {
  if (firstDocument === null || lastDocument === null) return 'New and edited customers: import this file first';
  const [first, last] = [firstDocument, lastDocument].map((document) => documentLabel(document, prefix));
  return orders === 1 ? `order ${first}` : `${orders} orders, from ${first} to ${last}`;
};

export const BatchFiles = ({ batch }: { batch: BatchDetail }) => {
  const { number, files, deliveredAt, documentPrefix } = batch;
  const [page, setPage] = useState(1);
  const [voiding, setVoiding] = useState<BatchFile | null>(null);
  const { download, isDownloading } = useBatchDownload();
  const formats = useFormats();
  const pages = Math.ceil(files.length / FILES_PER_PAGE);
  const canVoidFiles = files.length > 1 && deliveredAt !== null;

  return (
    <Box component="section" aria-label="Files">
      <Typography variant="h3">{countOf(files.length, 'file')}</Typography>
      {files.length === 0 && (
        <Typography variant="body2" color="textSecondary" sx={{ mt: 1 }}>
          The export stopped before its files were made. Downloading the batch makes them.
        </Typography>
      )}
      {files.slice((page - 1) * FILES_PER_PAGE, page * FILES_PER_PAGE).map((file) => (
        <Card key={file.number} sx={{ display: 'flex', alignItems: 'center', gap: 1, mt: 1, px: 1.5, py: 1 }}>
          <Box sx={{ flex: 1, overflowWrap: 'anywhere' }}>
            <Typography variant="body2">
              <strong>{file.name}</strong> · {contentOf(file, documentPrefix)} · {formats.number(file.size)} bytes
            </Typography>
            <Typography variant="caption" color="textSecondary" sx={{ fontFamily: 'monospace' }}>
              SHA-256 {file.sha256}
            </Typography>
          </Box>
          {file.isVoided && <Chip label="Voided" color="error" variant="outlined" />}
          {canVoidFiles && !file.isVoided && (
            <Button size="small" color="error" aria-label={`Void ${file.name}`} onClick={() => setVoiding(file)}>
              Void
            </Button>
          )}
          <Button
            size="small"
            aria-label={`Download ${file.name}`}
            disabled={isDownloading}
            onClick={() => download(number, file.number)}
          >
            Download
          </Button>
        </Card>
      ))}
      {pages > 1 && <Pagination count={pages} page={page} onChange={(_event, next) => setPage(next)} sx={{ mt: 1 }} />}
      {voiding && (
        <VoidDialog
          batch={number}
          subject={voiding.name}
          parts={{ files: [voiding.number] }}
          onClose={() => setVoiding(null)}
        />
      )}
    </Box>
  );
};
