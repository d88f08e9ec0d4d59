import type { DaySummary } from '@sfr/domain';
import { StyleSheet } from 'react-native';

import { Card, Column, Fact, Figure, Icon, Row, Text, Touchable } from '../../../components';
import { useFormats } from '../../../hooks';
import { SPACE } from '../../../theme';

const DayCard = ({ day }: { day: DaySummary }) => {
  const formats = useFormats();
  const strikeRate =
    day.strikeRate === null ? '–' : `${formats.percent(day.strikeRate)} (${day.ordered} of ${day.made} visited)`;

  return (
    <Card testID="day-summary">
      <Text variant="name">{formats.longDay(day.date)}</Text>
      <Row spread>
        <Figure label="Planned" value={String(day.planned)} total />
        <Figure label="Visited" value={String(day.made)} total />
        <Figure label="Ordered" value={String(day.ordered)} tone="success" total />
        <Figure label="No sale" value={String(day.noSale)} tone="warning" total />
      </Row>
      <Fact label="Strike rate" value={strikeRate} />
      {day.reasons.map(({ label, count }) => (
        <Fact key={label} label={label} value={String(count)} tone="warning" />
      ))}
    </Card>
  );
};

interface Props {
  /** Null while the summary is switched off. */
  days: DaySummary[] | null;
  onToggle: (isOn: boolean) => void;
}

export const DailySummary = ({ days, onToggle }: Props) => (
  <>
    <Touchable
      role="checkbox"
      aria-checked={days !== null}
      onPress={() => onToggle(days === null)}
      style={styles.toggle}
    >
      <Icon name={days ? 'checkbox-marked' : 'checkbox-blank-outline'} />
      <Text>Daily summary of visits</Text>
    </Touchable>
    {days && (
      <Column gap="sm" style={styles.cards}>
        {days.map((day) => (
          <DayCard key={day.date} day={day} />
        ))}
        {days.length === 0 && <Text variant="detail">No visits were planned or made in this period.</Text>}
      </Column>
    )}
  </>
);

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md },
  cards: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
