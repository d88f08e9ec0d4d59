import { Box, Card, Typography } from '@mui/material';
import type { ReactNode } from 'react';

interface Props {
  title?: string;
  hint?: ReactNode;
  actions?: ReactNode;
  /** For a table or a list that runs to the card's edges. */
  flush?: boolean;
  children: ReactNode;
}

export const Section = ({ title, hint, actions, flush = false, children }: Props) => (
  <Card component="section" aria-label={title}>
    {title && (
      <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1, p: 2, pb: flush ? 1.5 : 0 }}>
        <Box sx={{ flex: '1 1 240px' }}>
          <Typography variant="h2">{title}</Typography>
          {hint && (
            <Typography variant="body2" color="textSecondary" sx={{ mt: 0.5 }}>
              {hint}
            </Typography>
          )}
        </Box>
        {actions}
      </Box>
    )}
    <Box sx={{ p: flush ? 0 : 2 }}>{children}</Box>
  </Card>
);
