import { StyleSheet } from 'react-native';

import { SPACE } from '../theme';

import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  /** A count or a total at the right. */
  note?: string;
}

export const SectionTitle = ({ title, note }: Props) => (
  <Row spread style={styles.row}>
    <Text role="heading" aria-level={2} variant="label" tone="primary" style={styles.title}>
      {title}
    </Text>
    {note ? <Text variant="detail">{note}</Text> : null}
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.md, paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
  title: { flexShrink: 1 },
});
