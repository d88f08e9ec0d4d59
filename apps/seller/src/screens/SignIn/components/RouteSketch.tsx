import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Mark, type MarkLook } from '../../../components';
import { MARK_SIZE, useColors } from '../../../theme';

const STOPS: readonly { x: number; y: number; mark: MarkLook }[] = [
  { x: 16, y: 72, mark: { icon: 'check-bold', tone: 'primary' } },
  { x: 96, y: 16, mark: { text: 2 } },
  { x: 176, y: 64, mark: { text: 3 } },
  { x: 256, y: 24, mark: { text: 4 } },
];

const ROAD = `M${STOPS.map(({ x, y }) => `${x} ${y}`).join(' L')}`;

/** A day's stops, joined in order: the app's one picture. */
export const RouteSketch = () => {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Svg width={272} height={88}>
        <Path d={ROAD} stroke={colors.primary} strokeWidth={2} strokeDasharray="6 5" fill="none" />
      </Svg>
      {STOPS.map(({ x, y, mark }) => (
        <View key={x} style={[styles.stop, { left: x - MARK_SIZE / 2, top: y - MARK_SIZE / 2 }]}>
          <Mark {...mark} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stop: { position: 'absolute' },
});
