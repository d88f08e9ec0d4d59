import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export const Row = ({ gap = 'sm', spread, wrap, style, ...props }: Props) => (
  <View style={[styles.row, { gap: SPACE[gap] }, spread && styles.spread, wrap && styles.wrap, style]} {...props} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
