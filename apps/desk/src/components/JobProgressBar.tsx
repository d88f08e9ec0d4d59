import { Box, LinearProgress, Typography } from '@mui/material';
import type { JobProgress } from '@sfr/contract';
import { knownOr } from '@sfr/messages';

import { useT } from '../hooks';

import { kitWords } from './words';

export const JobProgressBar = ({ progress }: { progress: JobProgress | null }) => {
  const t = useT();
  if (!progress) return null;

  const { doing = {}, done, total } = progress;
  const step = t(knownOr(doing, progress.step));
  return (
    <Box role="status">
      <Typography variant="body2" color="textSecondary" sx={{ mb: 0.5 }}>
        {total ? t(kitWords.progress, { step, done, total }) : `${step}…`}
      </Typography>
      <LinearProgress
        aria-label={step}
        variant={total ? 'determinate' : 'indeterminate'}
        value={total ? Math.min(100, (done / total) * 100) : undefined}
      />
    </Box>
  );
};
