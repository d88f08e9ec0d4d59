import { Box } from '@mui/material';

/** Up to two lines in a table's cell; the rest shows on hovering. */
export const WrappedText = ({ text }: { text: string }) => (
  <Box title={text} sx={{ display: 'flex', alignItems: 'center', height: '100%' }}>
    <Box
      sx={{
        display: '-webkit-box',
        WebkitBoxOrient: 'vertical',
        WebkitLineClamp: 2,
        overflow: 'hidden',
        whiteSpace: 'normal',
        lineHeight: 1.3,
      }}
    >
      {text}
    </Box>
  </Box>
);
