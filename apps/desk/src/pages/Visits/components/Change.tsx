import { Box } from '@mui/material';

import { useFormats } from '../../../hooks';

/** More no-sales is the bad direction. */
export const Change = ({ change }: { change: number }) => {
  const formats = useFormats();
  if (change === 0) return 'No change';

  return (
    <Box component="span" sx={{ color: change > 0 ? 'error.main' : 'success.main' }}>
      {`${change > 0 ? '▲' : '▼'} ${formats.number(Math.abs(change))} ${change > 0 ? 'more' : 'fewer'}`}
    </Box>
  );
};
