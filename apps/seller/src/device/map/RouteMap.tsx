import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Notice } from '../../components';
import { useT } from '../../hooks';
import { useDevicePosition } from '../location/useDevicePosition';
import { mapWords } from '../words';

import { StreetMap } from './StreetMap';
import type { MapStop, PlacedStop } from './types';

interface Props {
  /** In visit order. */
  stops: readonly MapStop[];
  onOpen: (id: string) => void;
}

const isPlaced = (stop: MapStop): stop is PlacedStop => stop.position !== null;

export const RouteMap = ({ stops, onOpen }: Props) => {
  const t = useT();
  const placed = useMemo(() => stops.filter(isPlaced), [stops]);
  const device = useDevicePosition({ enabled: placed.length > 0, askOnce: true });
  const unplaced = stops.filter((stop) => !isPlaced(stop)).map(({ number }) => number);

  if (placed.length === 0) {
    return (
      <EmptyState icon="map-marker-off-outline" title={t(mapWords.nonePlaced)} text={t(mapWords.nonePlacedHelp)} />
    );
  }

  return (
    <View style={styles.map}>
      {unplaced.length > 0 && (
        <Notice
          icon="map-marker-off-outline"
          text={t(mapWords.unplaced, { count: unplaced.length, numbers: unplaced })}
        />
      )}
      <StreetMap stops={placed} device={device} onOpen={onOpen} />
    </View>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
});
