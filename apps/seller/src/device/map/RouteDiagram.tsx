import { metresBetween } from '@sfr/domain';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Polyline, Rect } from 'react-native-svg';

import { Icon, Row, Text, Touchable } from '../../components';
import { useT } from '../../hooks';
import { SPACE, TARGET, useColors } from '../../theme';
import { mapWords } from '../words';

import { DeviceDot } from './DeviceDot';
import { layOut, type Point, type Size } from './layOut';
import { pinLabel, StopPin } from './StopPin';
import type { MapProps } from './types';

/** Drawing a phone that is further off would squeeze the whole route into a corner. */
const NEARBY_METRES = 5_000;
const GRID = 32;

const centredOn = ({ x, y }: Point) => [styles.place, { left: x - TARGET / 2, top: y - TARGET / 2 }];

/** The stops to scale and in order, with no streets. It needs no key, no tiles and no connection. */
export const RouteDiagram = ({ stops, device, onOpen }: MapProps) => {
  const t = useT();
  const colors = useColors();
  const [size, setSize] = useState<Size | null>(null);

  const metresAway = device && Math.min(...stops.map(({ position }) => metresBetween(device, position)));
  const isFar = metresAway !== null && metresAway > NEARBY_METRES;
  const nearbyDevice = isFar ? null : device;

  const points = useMemo(() => {
    const positions = stops.map(({ position }) => position);
    return size ? layOut(nearbyDevice ? [...positions, nearbyDevice] : positions, size) : [];
  }, [stops, nearbyDevice, size]);
  const devicePoint = points[stops.length];
  const path = points.slice(0, stops.length).map(({ x, y }) => `${x},${y}`);

  return (
    <View style={[styles.diagram, { backgroundColor: colors.surface }]}>
      <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.diagram} testID="route-diagram">
        <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <Pattern id="grid" width={GRID} height={GRID} patternUnits="userSpaceOnUse">
              <Path d={`M${GRID} 0H0V${GRID}`} fill="none" stroke={colors.line} strokeOpacity={0.6} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#grid)" />
          <Polyline points={path.join(' ')} fill="none" stroke={colors.primary} strokeWidth={2} />
        </Svg>
        {devicePoint && (
          <View style={centredOn(devicePoint)}>
            <DeviceDot />
          </View>
        )}
        {stops.map((stop, index) => {
          const point = points[index];
          return point ? (
            <Touchable
              key={stop.id}
              aria-label={pinLabel(t, stop)}
              onPress={() => onOpen(stop.id)}
              style={centredOn(point)}
            >
              <StopPin stop={stop} />
            </Touchable>
          ) : null;
        })}
      </View>
      <Row gap="xs" style={styles.legend}>
        <Icon name="navigation-outline" tone="muted" size={14} />
        <Text variant="caption" style={styles.diagram}>
          {t(mapWords.legend)}
          {isFar && ` ${t(mapWords.farAway, { km: Math.round(metresAway / 1_000) })}`}
        </Text>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  diagram: { flex: 1 },
  place: {
    position: 'absolute',
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TARGET / 2,
  },
  legend: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
