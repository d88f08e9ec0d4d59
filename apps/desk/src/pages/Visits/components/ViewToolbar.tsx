import { Box } from '@mui/material';
import type { NoSaleGrouping } from '@sfr/domain';

import { ChoiceFilter } from '../../../components';
import { ReportExportButtons } from '../../Reports/ReportExportButtons';
import { GROUPING_LABELS, type Period } from '../selection';

interface Props {
  report: string;
  groupings: readonly NoSaleGrouping[];
  by: NoSaleGrouping;
  period: Period;
  onGroup: (by: string) => void;
}

/** A report file covers the whole company, so none is offered beside figures that are narrowed to one seller. */
export const ViewToolbar = ({ report, groupings, by, period: { seller, ...days }, onGroup }: Props) => (
  <Box
    sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 1.5, pt: 1 }}
  >
    <ChoiceFilter
      label="Group by"
      value={by}
      choices={groupings.map((value) => ({ value, label: GROUPING_LABELS[value] }))}
      onChange={onGroup}
    />
    {seller === undefined && <ReportExportButtons name={report} query={{ by, ...days }} />}
  </Box>
);
