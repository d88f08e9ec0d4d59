import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { type Tone, useColors } from '../theme';

interface Props {
  label: string;
  /** From 0 to 1, or null while the length of the work is unknown. */
  fraction: number | null;
  tone?: Tone;
}

export const Progress = ({ label, fraction, tone = 'primary' }: Props) => (
  <View style={styles.track}>
    <ProgressBar
      aria-label={label}
      progress={fraction ?? 0}
      indeterminate={fraction === null}
      color={useColors()[tone]}
    />
  </View>
);

const styles = StyleSheet.create({
  // In a browser the bar takes all the height that it is given.
  track: { height: 4 },
});
