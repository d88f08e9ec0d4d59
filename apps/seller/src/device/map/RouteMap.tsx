import { countOf } from '@sfr/domain';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Notice } from '../../components';
import { useDevicePosition } from '../location/useDevicePosition';

import { StreetMap } from './StreetMap';
import type { MapStop, PlacedStop } from './types';

interface Props {
  /** In visit order. */
  stops: readonly MapStop[];
  onOpen: (id: string) => void;
}

const isPlaced = (stop: MapStop): stop is PlacedStop => stop.position !== null;

export const RouteMap = ({ stops, onOpen }: Props) => {
  const placed = useMemo(() => stops.filter(isPlaced), [stops]);
  const device = useDevicePosition({ enabled: placed.length > 0, askOnce: true });
  const unplaced = stops.filter((stop) => !isPlaced(stop)).map(({ number }) => number);

  if (placed.length === 0) {
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title="No stop has a position"
        text="At the shop, open Edit customer and capture its GPS position."
      />
    );
  }

  return (
    <View style={styles.map}>
      {unplaced.length > 0 && (
        <Notice
          icon="map-marker-off-outline"
          text={`${countOf(unplaced.length, 'stop has', 'stops have')} no position: no. ${unplaced.join(', ')}`}
        />
      )}
      <StreetMap stops={placed} device={device} onOpen={onOpen} />
    </View>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
});
