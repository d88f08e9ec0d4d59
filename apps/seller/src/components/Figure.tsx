import { View } from 'react-native';

import type { Tone } from '../theme';

import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  align?: 'center' | 'right';
  total?: boolean;
}

/** A value under its label; several stand side by side in a row. */
export const Figure = ({ label, value, tone, align, total }: Props) => (
  <View accessible role="group" aria-label={`${label}: ${value}`}>
    <Text variant="caption" align={align}>
      {label}
    </Text>
    <Text variant={total ? 'total' : 'name'} tone={tone} align={align}>
      {value}
    </Text>
  </View>
);
