import { Box, Button, Card, Chip, Pagination, Typography } from '@mui/material';
import { type BatchDetail, type BatchFile, batchesApi } from '@sfr/contract';
import { type Translator } from '@sfr/messages';
import { useState } from 'react';

import { useT, useCan } from '../../../hooks';
import { batchWords, statusWords, countWords } from '../words';

import { VoidDialog } from './VoidDialog';

const FILES_PER_PAGE = 5;

const contentOf = ({ orders, firstDocument, lastDocument }: BatchFile, { kind, names }: BatchDetail, t: Translator) => {
  if (firstDocument === null || lastDocument === null) return t(batchWords.customersFile);
  const [first, last] = [names[firstDocument] ?? firstDocument, names[lastDocument] ?? lastDocument];
  if (orders === 1) return t(batchWords.holdsOne, { kind, name: first });
  return t(batchWords.holdsMany, { what: t(countWords[kind], { count: orders }), first, last });
};

interface Props {
  batch: BatchDetail;
  isDownloading: boolean;
  onDownload: (file: number) => void;
}

export const BatchFiles = ({ batch, isDownloading, onDownload }: Props) => {
  const t = useT();
  const can = useCan();
  const { number, files, deliveredAt } = batch;
  const [page, setPage] = useState(1);
  const [voiding, setVoiding] = useState<BatchFile | null>(null);
  const pages = Math.ceil(files.length / FILES_PER_PAGE);
  const canVoidFiles = files.length > 1 && deliveredAt !== null && can(batchesApi.void);

  return (
    <Box component="section" aria-label={t(batchWords.files)}>
      <Typography variant="h3">{t(batchWords.fileCount, { count: files.length })}</Typography>
      {files.length === 0 && (
        <Typography variant="body2" color="textSecondary" sx={{ mt: 1 }}>
          {t(batchWords.noFiles)}
        </Typography>
      )}
      {files.slice((page - 1) * FILES_PER_PAGE, page * FILES_PER_PAGE).map((file) => (
        <Card key={file.number} sx={{ display: 'flex', alignItems: 'center', gap: 1, mt: 1, px: 1.5, py: 1 }}>
          <Box sx={{ flex: 1, overflowWrap: 'anywhere' }}>
            <Typography variant="body2">
              <strong>{file.name}</strong> · {contentOf(file, batch, t)} · {t(batchWords.bytes, { size: file.size })}
            </Typography>
            <Typography variant="caption" color="textSecondary" sx={{ fontFamily: 'monospace' }}>
              {t(batchWords.checksum, { sum: file.sha256 })}
            </Typography>
          </Box>
          {file.isVoided && <Chip label={t(statusWords.voided)} color="error" variant="outlined" />}
          {canVoidFiles && !file.isVoided && (
            <Button
              size="small"
              color="error"
              aria-label={t(batchWords.voidNamed, { name: file.name })}
              onClick={() => setVoiding(file)}
            >
              {t(batchWords.void)}
            </Button>
          )}
          {can(batchesApi.downloadFile) && (
            <Button
              size="small"
              aria-label={t(batchWords.downloadNamed, { name: file.name })}
              disabled={isDownloading}
              onClick={() => onDownload(file.number)}
            >
              {t(batchWords.download)}
            </Button>
          )}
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
