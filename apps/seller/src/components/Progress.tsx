import { StyleSheet, View } from 'react-native';

import { type Tone, useColors } from '../theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export const Progress = ({ label, fraction, tone = 'primary' }: Props) => {
  const colors = useColors();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.line }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors[tone] }} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 4 },
});
