import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE, type Tone, useColors } from '../theme';

import { Touchable } from './Touchable';

interface Props {
  /** The colour of the left edge. */
  tone?: Tone;
  onPress?: () => void;
  children: ReactNode;
  testID?: string;
}

export const Card = ({ tone = 'primary', onPress, ...props }: Props) => {
  const colors = useColors();
  const style = [styles.card, { backgroundColor: colors.surface, borderLeftColor: colors[tone] }];

  return onPress ? <Touchable onPress={() => onPress()} style={style} {...props} /> : <View style={style} {...props} />;
};

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.md, borderRadius: CORNER, borderLeftWidth: 6 },
});
