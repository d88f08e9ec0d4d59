import { StyleSheet } from 'react-native';

import type { Tone } from '../theme';

import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  /** For the bottom line of a sum. */
  total?: boolean;
}

/** A label at the left and its value at the right, or under it where both do not fit. */
export const Fact = ({ label, value, tone, total }: Props) => (
  <Row spread wrap gap="lg" style={styles.row} accessible role="group" aria-label={`${label}: ${value}`}>
    <Text variant={total ? 'name' : 'detail'} style={styles.label}>
      {label}
    </Text>
    <Text variant={total ? 'total' : 'body'} tone={tone} align="right" style={styles.value}>
      {value}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
