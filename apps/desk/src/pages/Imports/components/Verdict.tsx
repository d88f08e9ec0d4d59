import { Alert, Box, Button, Checkbox, FormControlLabel, Stack } from '@mui/material';
import type { ImportResult } from '@sfr/contract';
import { useState } from 'react';

import { kitWords, Section } from '../../../components';
import { useT } from '../../../hooks';
import { importWords } from '../words';

interface Props {
  preview: ImportResult;
  isBusy: boolean;
  onImport: (force: boolean) => void;
  onCancel: () => void;
}

/** Whether the file can go in, what it would do, and the button that does it. */
export const Verdict = ({ preview, isBusy, onImport, onCancel }: Props) => {
  const { rows, added, changed, removed, problemCount, codedDoubts: doubts, codedNotices: notices, layout } = preview;
  const t = useT();
  const [isConfirmed, setConfirmed] = useState(false);
  const canImport = !isBusy && problemCount === 0 && (doubts.length === 0 || isConfirmed);

  const outcome =
    problemCount > 0
      ? t(importWords.toSettle, { count: problemCount })
      : t(importWords.rowsRead, { rows, added, changed, removed });
  const readAs =
    layout?.recognised && t(importWords.readAs, { title: layout.recognised.title, name: layout.recognised.package });

  return (
    <Section>
      <Stack spacing={1.5}>
        <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1.5 }}>
          <Alert severity={problemCount > 0 ? 'error' : 'info'} sx={{ flex: '1 1 320px', fontWeight: 500 }}>
            {outcome} {readAs}
          </Alert>
          <Button onClick={onCancel} disabled={isBusy}>
            {t(kitWords.cancel)}
          </Button>
          <Button variant="contained" disabled={!canImport} onClick={() => onImport(isConfirmed)}>
            {t(importWords.import)}
          </Button>
        </Box>
        {[...doubts, ...notices].map((said, index) => (
          <Alert key={index} severity="warning" variant={index < doubts.length ? 'standard' : 'outlined'}>
            {t(said)}
          </Alert>
        ))}
        {doubts.length > 0 && (
          <FormControlLabel
            label={t(importWords.checked)}
            control={<Checkbox checked={isConfirmed} onChange={(_event, checked) => setConfirmed(checked)} />}
          />
        )}
      </Stack>
    </Section>
  );
};
