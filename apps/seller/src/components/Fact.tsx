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

/** A label at the left and its value at the right. */
export const Fact = ({ label, value, tone, total }: Props) => (
  <Row spread gap="lg" accessible role="group" aria-label={`${label}: ${value}`}>
    <Text variant={total ? 'name' : 'detail'} style={styles.label}>
      {label}
    </Text>
    <Text variant={total ? 'total' : 'body'} tone={tone} align="right" style={styles.value}>
      {value}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
