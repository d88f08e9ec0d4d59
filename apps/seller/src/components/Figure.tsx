import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme';

import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  align?: 'center' | 'right';
  total?: boolean;
  /** Shares a row's width, and so keeps its side when the row wraps. */
  grow?: boolean;
}

/** A value under its label; several stand side by side in a row. */
export const Figure = ({ label, value, tone, align, total, grow }: Props) => (
  <View accessible role="group" aria-label={`${label}: ${value}`} style={grow && styles.grow}>
    <Text variant="caption" align={align}>
      {label}
    </Text>
    <Text variant={total ? 'total' : 'name'} tone={tone} align={align}>
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
