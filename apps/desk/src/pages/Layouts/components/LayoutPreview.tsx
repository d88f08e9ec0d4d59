import { Alert, Box, Card, Stack, Typography } from '@mui/material';

import { Loaded } from '../../../components';
import { useT } from '../../../hooks';
import { usePreview } from '../usePreview';
import { layoutWords } from '../words';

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
  const t = useT();
  const { kind, preview, isBehind } = usePreview();
  const madeUp = kind === 'orders' ? layoutWords.madeUp : layoutWords.madeUpPayments;
  const source = t(preview.data?.isExample ? madeUp : layoutWords.latest);

  return (
    <Card
      component="section"
      aria-label={t(layoutWords.preview)}
      sx={{ position: 'sticky', bottom: 0, zIndex: 2, p: 2, pt: 1.5, borderTop: 3, borderTopColor: 'primary.main' }}
    >
      <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 1.5, mb: 1 }}>
        <Typography variant="h2">{t(layoutWords.preview)}</Typography>
        <Typography role="status" variant="body2" color={isBehind ? 'error' : 'textSecondary'}>
          {isBehind ? t(layoutWords.behind) : source}
        </Typography>
      </Box>
      <Loaded query={preview}>
        {({ rows, text, findings }) => (
          <Stack
            role="group"
            aria-label={t(layoutWords.previewOf)}
            tabIndex={0}
            spacing={1}
            sx={{ maxHeight: '26vh', overflow: 'auto' }}
          >
            {findings.map(({ blocking, why }, index) => (
              <Alert key={index} severity={blocking ? 'error' : 'info'} sx={{ py: 0, position: 'sticky', left: 0 }}>
                {t(why)}
              </Alert>
            ))}
            <Box sx={{ fontFamily: 'monospace', fontSize: 13, whiteSpace: 'pre' }}>{text ?? <Sheet rows={rows} />}</Box>
          </Stack>
        )}
      </Loaded>
    </Card>
  );
};
