import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import UploadIcon from '@mui/icons-material/UploadFileOutlined';
import { Box, Button, Stack, Typography } from '@mui/material';
import { columnsOf, type ImportKind, importsApi, masterDataApi } from '@sfr/contract';
import { type ChangeEvent, type DragEvent, useRef } from 'react';

import { useDownloadUrl } from '../../../api';
import { ChoiceFilter, Section } from '../../../components';
import { KINDS } from '../kinds';

const KIND_CHOICES = Object.entries(KINDS).map(([value, { title }]) => ({ value, label: title }));

interface Props {
  kind: ImportKind;
  onKind: (kind: string) => void;
  file: File | undefined;
  onFile: (file: File) => void;
  disabled: boolean;
}

const columnNames = (kind: ImportKind, areRequired: boolean) =>
  columnsOf(kind)
    .filter(([name, { required = false }]) => required === areRequired && name !== 'seen_batch')
    .map(([name]) => name)
    .join(', ');

export const FileChooser = ({ kind, onKind, file, onFile, disabled }: Props) => {
  const downloadUrl = useDownloadUrl();
  const input = useRef<HTMLInputElement>(null);
  const workbook = { params: { kind }, query: { format: 'xlsx' } } as const;

  const takeChosen = ({ target }: ChangeEvent<HTMLInputElement>) => {
    const [chosen] = target.files ?? [];
    if (chosen) onFile(chosen);
    // The same file can then be chosen again, once it has been corrected.
    target.value = '';
  };

  const takeDropped = (event: DragEvent) => {
    event.preventDefault();
    const [dropped] = event.dataTransfer.files;
    if (dropped && !disabled) onFile(dropped);
  };

  return (
    <Section>
      <Stack spacing={2}>
        <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1.5 }}>
          <ChoiceFilter label="What to import" value={kind} onChange={onKind} choices={KIND_CHOICES} />
          <Typography variant="body2" color="textSecondary" sx={{ flex: '1 1 240px' }}>
            {KINDS[kind].effect}
          </Typography>
          <Button startIcon={<DownloadIcon />} href={downloadUrl(importsApi.template, workbook)}>
            Template
          </Button>
          <Button startIcon={<DownloadIcon />} href={downloadUrl(masterDataApi.download, workbook)}>
            Current data
          </Button>
        </Box>
        <Box
          onDragOver={(event) => event.preventDefault()}
          onDrop={takeDropped}
          sx={{
            display: 'flex',
            flexWrap: 'wrap',
            alignItems: 'center',
            gap: 2,
            p: 2,
            border: '1px dashed',
            borderColor: 'text.disabled',
          }}
        >
          <input ref={input} hidden type="file" aria-label="File to import" onChange={takeChosen} />
          <Button
            variant={file ? 'outlined' : 'contained'}
            startIcon={<UploadIcon />}
            disabled={disabled}
            onClick={() => input.current?.click()}
            sx={{ flexShrink: 0 }}
          >
            {file ? 'Choose again' : 'Choose a file'}
          </Button>
          <Typography variant="body2" sx={{ flex: '1 1 240px', overflowWrap: 'anywhere' }}>
            {file?.name ?? (
              <>
                Or drop it here. It needs <strong>{columnNames(kind, true)}</strong>
                {columnNames(kind, false) && `, and may have ${columnNames(kind, false)}`}. Your own headings will do.
              </>
            )}
          </Typography>
        </Box>
      </Stack>
    </Section>
  );
};
