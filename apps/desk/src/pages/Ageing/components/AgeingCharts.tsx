import { Box } from '@mui/material';
import { BarChart } from '@mui/x-charts/BarChart';
import type { AgeingAnswer } from '@sfr/contract';
import { type AgeingGrouping, bandColor, bandsOf, groupedBy } from '@sfr/domain';

import { Section } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import type { Selection } from '../selection';
import { ageingPageWords } from '../words';

const HEIGHT = 240;
const THICKEST_BAR = 48;
const LARGEST_ROWS = 8;

interface Props {
  ageing: AgeingAnswer;
  by: AgeingGrouping;
  onOpen: (selection: Selection) => void;
}

/** Pictures of figures that the table also has, which is where a keyboard or a screen reader finds them. */
export const AgeingCharts = ({ ageing: { rows, totals, edges }, by, onOpen }: Props) => {
  const t = useT();
  const { money } = useFormats();
  const showAmount = (amount: number | null) => money(amount ?? 0);
  const short = new Intl.NumberFormat(t.language, { notation: 'compact', maximumFractionDigits: 1 });
  const amountAxis = { valueFormatter: (amount: number) => short.format(amount), tickNumber: 5 };

  const bands = bandsOf(totals, edges);
  const labels = bands.map(({ shortLabel }) => t(shortLabel));
  const colors = bands.map(({ band }) => bandColor(band, edges, 'light'));
  const largest = rows.filter(({ total }) => total > 0).slice(0, LARGEST_ROWS);
  const nameOf = (key: string) => largest.find((row) => row.key === key)?.label ?? key;

  return (
    <Box
      sx={{ display: 'grid', gap: 2, gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: 'repeat(2, minmax(0, 1fr))' } }}
    >
      <Section title={t(ageingPageWords.byDays)}>
        <BarChart
          height={HEIGHT}
          skipAnimation
          grid={{ horizontal: true }}
          margin={{ left: 0, right: 0, bottom: 0, top: 8 }}
          xAxis={[{ data: labels, colorMap: { type: 'ordinal', values: labels, colors } }]}
          yAxis={[{ ...amountAxis, width: 72 }]}
          series={[{ data: bands.map(({ amount }) => amount), valueFormatter: showAmount }]}
          onItemClick={(_, { dataIndex }) => onOpen({ band: bands[dataIndex]?.band })}
        />
      </Section>
      <Section title={t(ageingPageWords.largest, groupedBy(by, t))}>
        <BarChart
          height={Math.min(HEIGHT, (largest.length + 1) * THICKEST_BAR)}
          layout="horizontal"
          skipAnimation
          hideLegend
          grid={{ vertical: true }}
          margin={{ left: 0, right: 28, bottom: 0, top: 8 }}
          xAxis={[amountAxis]}
          yAxis={[{ data: largest.map(({ key }) => key), valueFormatter: nameOf, width: 150 }]}
          series={bands.map(({ label }, index) => ({
            id: String(index),
            label: t(label),
            stack: 'total',
            color: colors[index],
            data: largest.map((row) => bandsOf(row, edges)[index]?.amount ?? 0),
            valueFormatter: showAmount,
          }))}
          onItemClick={(_, { dataIndex, seriesId }) =>
            onOpen({ row: largest[dataIndex], band: bands[Number(seriesId)]?.band })
          }
        />
      </Section>
    </Box>
  );
};
