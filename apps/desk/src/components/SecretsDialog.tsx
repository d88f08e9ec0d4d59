import { Alert, Box, Typography } from '@mui/material';

import { DetailDialog } from './DetailDialog';

export interface Secrets {
  title: string;
  advice: string;
  values: Record<string, string>;
}

/** Codes and keys that are stored only as hashes, and so can be shown only now. */
export const SecretsDialog = ({ title, advice, values, onClose }: Secrets & { onClose: () => void }) => (
  <DetailDialog title={title} width="sm" isShownOnce onClose={onClose}>
    {Object.entries(values).map(([label, value]) => (
      <Box key={label}>
        <Typography variant="body2" color="textSecondary">
          {label}
        </Typography>
        <Typography
          component="output"
          aria-label={label}
          sx={{ fontFamily: 'monospace', fontSize: '1.25rem', userSelect: 'all', overflowWrap: 'anywhere' }}
        >
          {value}
        </Typography>
      </Box>
    ))}
    <Alert severity="info">{advice}</Alert>
  </DetailDialog>
);
