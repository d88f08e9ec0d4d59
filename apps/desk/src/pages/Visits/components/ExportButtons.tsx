import { Box } from '@mui/material';

import { ReportExportButtons } from '../../Reports/ReportExportButtons';
import type { Period } from '../selection';

/** Reports cover the whole company, so one is not offered beside figures that are narrowed to a seller. */
export const ExportButtons = ({ name, by, period }: { name: string; by: string; period: Period }) =>
  period.seller === undefined && (
    <Box sx={{ ml: 'auto' }}>
      <ReportExportButtons name={name} query={{ by, from: period.from, to: period.to }} />
    </Box>
  );
