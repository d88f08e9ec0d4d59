import type { Position } from '@sfr/domain';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type Region, UrlTile } from 'react-native-maps';

import { Row, Text, Touchable } from '../../components';
import { useT } from '../../hooks';
import { SPACE, useColors } from '../../theme';
import { mapWords } from '../words';

import { DeviceDot } from './DeviceDot';
import { boundsOf } from './layOut';
import { mapSettings } from './mapSettings';
import { RouteDiagram } from './RouteDiagram';
import { pinLabel, StopPin } from './StopPin';
import type { MapProps } from './types';
import { useMapboxTiles } from './useMapboxTiles';

const CENTRE = { x: 0.5, y: 0.5 };
const ROOM_AROUND = 1.4;
const LEAST_SPAN_DEGREES = 0.01;

const MAPBOX_CREDITS = [
  { label: mapWords.mapbox, address: 'https://www.mapbox.com/about/maps/' },
  { label: mapWords.openStreetMap, address: 'https://www.openstreetmap.org/copyright' },
  { label: mapWords.improve, address: 'https://www.mapbox.com/map-feedback/' },
];

const toCoordinate = ({ lat, lng }: Position) => ({ latitude: lat, longitude: lng });

const regionAround = (positions: Position[]): Region => {
  const { centre, latSpan, lngSpan } = boundsOf(positions);
  return {
    ...toCoordinate(centre),
    latitudeDelta: Math.min(180, Math.max(latSpan * ROOM_AROUND, LEAST_SPAN_DEGREES)),
    longitudeDelta: Math.min(360, Math.max(lngSpan * ROOM_AROUND, LEAST_SPAN_DEGREES)),
  };
};

const TiledMap = ({ stops, device, onOpen }: MapProps) => {
  const t = useT();
  const colors = useColors();
  const tiles = useMapboxTiles();
  const positions = stops.map(({ position }) => position);

  return (
    <View style={styles.fill}>
      {/* Adding tiles to a mounted map can crash Android, so it mounts anew. Its own tiles stay underneath. */}
      <MapView key={tiles} initialRegion={regionAround(positions)} toolbarEnabled={false} style={styles.fill}>
        {tiles && <UrlTile urlTemplate={tiles} tileSize={256} zIndex={-1} />}
        <Polyline coordinates={positions.map(toCoordinate)} strokeColor={colors.info} strokeWidth={3} />
        {stops.map((stop) => (
          <Marker
            key={`${stop.id} ${stop.status}`}
            coordinate={toCoordinate(stop.position)}
            anchor={CENTRE}
            accessibilityLabel={pinLabel(t, stop)}
            onPress={() => onOpen(stop.id)}
          >
            <StopPin stop={stop} />
          </Marker>
        ))}
        {device && (
          <Marker coordinate={toCoordinate(device)} anchor={CENTRE}>
            <DeviceDot />
          </Marker>
        )}
      </MapView>
      {tiles && (
        <Row wrap style={[styles.credits, { backgroundColor: colors.surface }]}>
          {MAPBOX_CREDITS.map(({ label, address }) => (
            <Touchable key={address} role="link" onPress={() => void Linking.openURL(address)} style={styles.credit}>
              <Text variant="caption">{t(label)}</Text>
            </Touchable>
          ))}
        </Row>
      )}
    </View>
  );
};

/** With no Google Maps key, mounting a map crashes an Android release build, even under Mapbox's tiles. */
export const StreetMap = (props: MapProps) =>
  Platform.OS === 'android' && !mapSettings().hasGoogleMapsKey ? <RouteDiagram {...props} /> : <TiledMap {...props} />;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  credits: { paddingHorizontal: SPACE.md },
  credit: { justifyContent: 'center' },
});
