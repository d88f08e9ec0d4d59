import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import UploadIcon from '@mui/icons-material/UploadFileOutlined';
import { Box, Button, Stack, Typography } from '@mui/material';
import { columnsOf, type ImportKind, importsApi, masterDataApi } from '@sfr/contract';
import { kindWords } from '@sfr/messages';
import { type ChangeEvent, type DragEvent, useRef } from 'react';

import { useDownloadUrl } from '../../../api';
import { ChoiceFilter, Section } from '../../../components';
import { useT } from '../../../hooks';
import { effectWords, importWords } from '../words';

import { PackageSteps } from './PackageSteps';

interface Props {
  kind: ImportKind;
  kinds: ImportKind[];
  onKind: (kind: string) => void;
  file: File | undefined;
  onFile: (file: File) => void;
  disabled: boolean;
}

const labelsOf = (kind: ImportKind, areRequired: boolean) =>
  columnsOf(kind)
    .filter(([name, { required = false }]) => required === areRequired && name !== 'seen_batch')
    .map(([, { label }]) => label);

export const FileChooser = ({ kind, kinds, onKind, file, onFile, disabled }: Props) => {
  const t = useT();
  const downloadUrl = useDownloadUrl();
  const input = useRef<HTMLInputElement>(null);
  const workbook = { params: { kind }, query: { format: 'xlsx' } } as const;

  const choices = kinds.map((value) => ({ value, label: t(kindWords[value]) }));
  const [needed = [], optional = []] = [true, false].map((areRequired) =>
    labelsOf(kind, areRequired).map((label) => t(label)),
  );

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
          <ChoiceFilter label={t(importWords.whatToImport)} value={kind} onChange={onKind} choices={choices} />
          <Typography variant="body2" color="textSecondary" sx={{ flex: '1 1 240px' }}>
            {t(effectWords[kind])}
          </Typography>
          <Button startIcon={<DownloadIcon />} href={downloadUrl(importsApi.template, workbook)}>
            {t(importWords.template)}
          </Button>
          <Button startIcon={<DownloadIcon />} href={downloadUrl(masterDataApi.download, workbook)}>
            {t(importWords.currentData)}
          </Button>
        </Box>
        {!file && <PackageSteps kind={kind} />}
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
          <input ref={input} hidden type="file" aria-label={t(importWords.fileToImport)} onChange={takeChosen} />
          <Button
            variant={file ? 'outlined' : 'contained'}
            startIcon={<UploadIcon />}
            disabled={disabled}
            onClick={() => input.current?.click()}
            sx={{ flexShrink: 0 }}
          >
            {t(file ? importWords.chooseAgain : importWords.chooseFile)}
          </Button>
          <Typography variant="body2" sx={{ flex: '1 1 240px', overflowWrap: 'anywhere' }}>
            {file?.name ?? (
              <>
                {t(importWords.dropIt)}{' '}
                {needed.length > 0 && <strong>{t(importWords.needs, { columns: needed })}</strong>}{' '}
                {optional.length > 0 && t(importWords.mayHave, { columns: optional })}
              </>
            )}
          </Typography>
        </Box>
      </Stack>
    </Section>
  );
};
