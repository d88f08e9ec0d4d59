import { Box, useTheme } from '@mui/material';
import { BarChart } from '@mui/x-charts/BarChart';
import { LineChart } from '@mui/x-charts/LineChart';
import type { NoSaleTrend } from '@sfr/contract';

import { Section } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { analysisWords } from '../words';

const HEIGHT = 260;
const LARGEST_ROWS = 7;
const WHOLE_NUMBERS = { tickMinStep: 1, min: 0 };

type Row = NoSaleTrend['rows'][number];

interface Props {
  trend: NoSaleTrend;
  grouping: string;
  labelOf: (row: Row) => string;
  onOpenRow: (row: Row) => void;
}

/** Pictures of figures that the table also has, which is where a keyboard or a screen reader finds them. */
export const NoSaleCharts = ({ trend: { rows, days }, grouping, labelOf, onOpenRow }: Props) => {
  const t = useT();
  const formats = useFormats();
  const { palette } = useTheme();
  const largest = [...rows].sort((a, b) => b.count - a.count).slice(0, LARGEST_ROWS);
  const labelByKey = new Map(largest.map((row) => [row.key, labelOf(row)]));

  const seriesOf = (counted: readonly Pick<Row, 'count' | 'countBefore'>[]) => [
    { label: t(analysisWords.thisPeriod), color: palette.primary.main, data: counted.map(({ count }) => count) },
    {
      label: t(analysisWords.periodBefore),
      color: palette.grey[500],
      data: counted.map(({ countBefore }) => countBefore),
    },
  ];

  return (
    <Box
      sx={{ display: 'grid', gap: 2, gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: 'repeat(2, minmax(0, 1fr))' } }}
    >
      <Section title={t(analysisWords.mostBy, { by: grouping })}>
        <BarChart
          height={HEIGHT}
          layout="horizontal"
          skipAnimation
          grid={{ vertical: true }}
          margin={{ left: 0, right: 16, bottom: 0, top: 0 }}
          xAxis={[WHOLE_NUMBERS]}
          yAxis={[
            { data: [...labelByKey.keys()], valueFormatter: (key: string) => labelByKey.get(key) ?? key, width: 170 },
          ]}
          series={seriesOf(largest)}
          onItemClick={(_, { dataIndex }) => largest[dataIndex] && onOpenRow(largest[dataIndex])}
        />
      </Section>
      <Section title={t(analysisWords.dayByDay)}>
        <LineChart
          height={HEIGHT}
          skipAnimation
          grid={{ horizontal: true }}
          margin={{ left: 0, right: 40, bottom: 0, top: 8 }}
          xAxis={[{ scaleType: 'point', data: days.map(({ date }) => date), valueFormatter: formats.day }]}
          yAxis={[{ ...WHOLE_NUMBERS, width: 44 }]}
          series={seriesOf(days).map((series) => ({ ...series, curve: 'linear', showMark: days.length === 1 }))}
        />
      </Section>
    </Box>
  );
};
