import { Alert, Box, Button, Checkbox, FormControlLabel, Stack } from '@mui/material';
import type { ImportResult } from '@sfr/contract';
import { countOf } from '@sfr/domain';
import { useState } from 'react';

import { Section } from '../../../components';
import { useFormats } from '../../../hooks';

interface Props {
  preview: ImportResult;
  isBusy: boolean;
  onImport: (force: boolean) => void;
  onCancel: () => void;
}

/** Whether the file can go in, what it would do, and the button that does it. */
export const Verdict = ({ preview, isBusy, onImport, onCancel }: Props) => {
  const { rows, added, changed, removed, problemCount, doubts, notices } = preview;
  const { number } = useFormats();
  const [isConfirmed, setConfirmed] = useState(false);
  const canImport = !isBusy && problemCount === 0 && (doubts.length === 0 || isConfirmed);

  const counts = `${number(added)} to add, ${number(changed)} to change, ${number(removed)} to remove`;
  const outcome =
    problemCount > 0
      ? `${countOf(problemCount, 'problem')} to settle first. Nothing has been imported.`
      : `${number(rows)} ${rows === 1 ? 'row' : 'rows'} read: ${counts}.`;

  return (
    <Section>
      <Stack spacing={1.5}>
        <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1.5 }}>
          <Alert severity={problemCount > 0 ? 'error' : 'info'} sx={{ flex: '1 1 320px', fontWeight: 500 }}>
            {outcome}
          </Alert>
          <Button onClick={onCancel} disabled={isBusy}>
            Cancel
          </Button>
          <Button variant="contained" disabled={!canImport} onClick={() => onImport(isConfirmed)}>
            Import
          </Button>
        </Box>
        {[...doubts, ...notices].map((text) => (
          <Alert key={text} severity="warning" variant={doubts.includes(text) ? 'standard' : 'outlined'}>
            {text}
          </Alert>
        ))}
        {doubts.length > 0 && (
          <FormControlLabel
            label="I have checked, and this is the right file"
            control={<Checkbox checked={isConfirmed} onChange={(_event, checked) => setConfirmed(checked)} />}
          />
        )}
      </Stack>
    </Section>
  );
};
