import { Alert, Box, Card, Stack, Typography } from '@mui/material';

import { Loaded } from '../../../components';
import { usePreview } from '../usePreview';

const SHEET_STYLE = {
  borderCollapse: 'collapse',
  '& td': { border: 1, borderColor: 'divider', px: 1, whiteSpace: 'pre' },
};

const Sheet = ({ rows }: { rows: string[][] }) => (
  <Box component="table" sx={SHEET_STYLE}>
    <tbody>
      {rows.map((cells, row) => (
        <tr key={row}>
          {cells.map((cell, column) => (
            <td key={column}>{cell}</td>
          ))}
        </tr>
      ))}
    </tbody>
  </Box>
);

/** Stays in view at the foot of the window while the columns scroll. */
export const LayoutPreview = () => {
  const { preview, isBehind } = usePreview();
  const source = preview.data?.isExample
    ? 'Made-up orders, since none have arrived yet.'
    : 'The first lines of your latest orders.';

  return (
    <Card
      component="section"
      aria-label="Preview"
      sx={{ position: 'sticky', bottom: 0, zIndex: 2, p: 2, pt: 1.5, borderTop: 3, borderTopColor: 'primary.main' }}
    >
      <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 1.5, mb: 1 }}>
        <Typography variant="h2">Preview</Typography>
        <Typography role="status" variant="body2" color={isBehind ? 'error' : 'textSecondary'}>
          {isBehind ? 'Correct the marked fields to bring it up to date.' : source}
        </Typography>
      </Box>
      <Loaded query={preview}>
        {({ rows, text, findings }) => (
          <Stack
            role="group"
            aria-label="File and findings"
            tabIndex={0}
            spacing={1}
            sx={{ maxHeight: '26vh', overflow: 'auto' }}
          >
            {findings.map(({ blocking, message }, index) => (
              <Alert key={index} severity={blocking ? 'error' : 'info'} sx={{ py: 0, position: 'sticky', left: 0 }}>
                {message}
              </Alert>
            ))}
            <Box sx={{ fontFamily: 'monospace', fontSize: 13, whiteSpace: 'pre' }}>{text ?? <Sheet rows={rows} />}</Box>
          </Stack>
        )}
      </Loaded>
    </Card>
  );
};
