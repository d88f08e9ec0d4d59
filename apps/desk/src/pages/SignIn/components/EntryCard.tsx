import { Box, Card, Typography } from '@mui/material';
import type { ReactNode } from 'react';

import { PRODUCT_NAME } from '../../../components/Page';

export const EntryCard = ({ title, children }: { title: string; children: ReactNode }) => (
  <Box component="main" sx={{ minHeight: '100vh', display: 'grid', placeItems: 'center', p: 2 }}>
    <title>{`${title} · ${PRODUCT_NAME}`}</title>
    <Card sx={{ width: '100%', maxWidth: 400 }}>
      <Typography sx={{ px: 3, py: 2, fontWeight: 500, bgcolor: 'primary.main', color: 'primary.contrastText' }}>
        {PRODUCT_NAME}
      </Typography>
      <Box sx={{ p: 3 }}>
        <Typography variant="h1" sx={{ mb: 3 }}>
          {title}
        </Typography>
        {children}
      </Box>
    </Card>
  </Box>
);
