import { Box, Typography } from '@mui/material';
import type { ReactNode } from 'react';

/** Labelled values side by side, at the head of a record. */
export const Facts = ({ facts }: { facts: readonly (readonly [label: string, value: ReactNode])[] }) => (
  <Box component="dl" sx={{ display: 'flex', flexWrap: 'wrap', columnGap: 4, rowGap: 1.5, m: 0 }}>
    {facts.map(([label, value]) => (
      <Box key={label} sx={{ overflowWrap: 'anywhere' }}>
        <Typography component="dt" variant="caption" color="textSecondary">
          {label}
        </Typography>
        <Typography component="dd" variant="body2">
          {value}
        </Typography>
      </Box>
    ))}
  </Box>
);
