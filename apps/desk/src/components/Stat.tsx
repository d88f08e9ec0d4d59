import { Box, Card, Typography } from '@mui/material';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  value: ReactNode;
  hint?: ReactNode;
  tone?: 'error' | 'warning' | 'success';
}

export const Stat = ({ label, value, hint, tone }: Props) => (
  <Card role="group" aria-label={label} sx={{ p: 2, flex: '1 1 150px', minWidth: 'min-content' }}>
    <Typography variant="body2" color="textSecondary">
      {label}
    </Typography>
    <Typography color={tone} sx={{ fontSize: '1.5rem', fontWeight: 500 }}>
      {value}
    </Typography>
    {hint && (
      <Typography variant="caption" component="div" color="textSecondary" sx={{ overflowWrap: 'anywhere' }}>
        {hint}
      </Typography>
    )}
  </Card>
);

export const StatRow = ({ children }: { children: ReactNode }) => (
  <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 2 }}>{children}</Box>
);
