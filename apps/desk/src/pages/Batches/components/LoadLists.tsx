import { Box, Stack, Typography } from '@mui/material';
import { loadWords } from '@sfr/messages';

import { ReportExportButtons } from '../../../components';
import { useT } from '../../../hooks';

const LISTS = [
  { by: 'product', label: loadWords.title },
  { by: 'customer', label: loadWords.sheets },
];

export const LoadLists = ({ batch }: { batch: number }) => {
  const t = useT();
  return (
    <Box component="section">
      <Typography variant="h3" sx={{ mb: 1 }}>
        {t(loadWords.warehouse)}
      </Typography>
      <Stack spacing={1}>
        {LISTS.map(({ by, label }) => (
          <Box
            key={by}
            role="group"
            aria-label={t(label)}
            sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1 }}
          >
            <Typography variant="body2" sx={{ minWidth: 180 }}>
              {t(label)}
            </Typography>
            <ReportExportButtons name="load" query={{ batch, by }} />
          </Box>
        ))}
      </Stack>
    </Box>
  );
};
