import type { DaySummary } from '@sfr/domain';
import { reportWords } from '@sfr/messages';
import { StyleSheet } from 'react-native';

import { Card, Column, Fact, Figure, Icon, Row, Text, Touchable } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { SPACE } from '../../../theme';
import { reportScreenWords } from '../words';

const DayCard = ({ day }: { day: DaySummary }) => {
  const t = useT();
  const formats = useFormats();
  const { strikeRate: rate, ordered, made } = day;
  const strikeRate = rate === null ? '–' : t(reportScreenWords.strikeRateIs, { rate, ordered, made });

  return (
    <Card testID="day-summary">
      <Text variant="name">{formats.longDay(day.date)}</Text>
      <Row spread wrap>
        <Figure label={t(reportWords.planned)} value={String(day.planned)} total />
        <Figure label={t(reportWords.visited)} value={String(day.made)} total />
        <Figure label={t(reportWords.ordered)} value={String(day.ordered)} tone="success" total />
        <Figure label={t(reportWords.noSale)} value={String(day.noSale)} tone="warning" total />
      </Row>
      <Fact label={t(reportScreenWords.strikeRate)} value={strikeRate} />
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

export const DailySummary = ({ days, onToggle }: Props) => {
  const t = useT();

  return (
    <>
      <Touchable
        role="checkbox"
        aria-checked={days !== null}
        onPress={() => onToggle(days === null)}
        style={styles.toggle}
      >
        <Icon name={days ? 'checkbox-marked' : 'checkbox-blank-outline'} />
        <Text>{t(reportScreenWords.summary)}</Text>
      </Touchable>
      {days && (
        <Column gap="sm" style={styles.cards}>
          {days.map((day) => (
            <DayCard key={day.date} day={day} />
          ))}
          {days.length === 0 && <Text variant="detail">{t(reportScreenWords.noVisits)}</Text>}
        </Column>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md },
  cards: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
