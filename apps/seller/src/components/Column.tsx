import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Keeps the page's margin around the children. */
  padded?: boolean;
}

export const Column = ({ gap = 'md', padded, style, ...props }: Props) => (
  <View style={[{ gap: SPACE[gap] }, padded && styles.padded, style]} {...props} />
);

const styles = StyleSheet.create({
  padded: { padding: SPACE.md },
});
