import { Box } from '@mui/material';

import { useT } from '../../../hooks';
import { analysisWords } from '../words';

/** More no-sales is the bad direction. */
export const Change = ({ change }: { change: number }) => {
  const t = useT();
  if (change === 0) return t(analysisWords.noChange);

  return (
    <Box component="span" sx={{ color: change > 0 ? 'error.main' : 'success.main' }}>
      {t(change > 0 ? analysisWords.more : analysisWords.fewer, { count: Math.abs(change) })}
    </Box>
  );
};
