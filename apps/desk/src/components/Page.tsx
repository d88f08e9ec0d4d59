import { Box, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

export const PRODUCT_NAME = 'Sales Force Route';

interface Props {
  title: string;
  /** One line on what the page is for. */
  purpose: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export const Page = ({ title, purpose, actions, children }: Props) => (
  <Stack spacing={2}>
    <title>{`${title} · ${PRODUCT_NAME}`}</title>
    <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1.5 }}>
      <Box sx={{ flex: '1 1 320px', overflowWrap: 'anywhere' }}>
        <Typography variant="h1">{title}</Typography>
        <Typography variant="body2" color="textSecondary" sx={{ mt: 0.5 }}>
          {purpose}
        </Typography>
      </Box>
      {actions && <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1 }}>{actions}</Box>}
    </Box>
    {children}
  </Stack>
);
