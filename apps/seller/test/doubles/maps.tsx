import Constants from 'expo-constants';
import { Children, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

export const UrlTile = (props) => <View testID="tiles" {...props} />;
export const Marker = (props) => <View testID="marker" {...props} />;
export const Polyline = (props) => <View testID="line" {...props} />;

/** Android sizes a marker by its first view. One that only lays out is flattened away, and its first child stands in. */
export const isMarkerWhole = (marker): boolean => {
  const [, first] = marker.findAll((node) => node.type === 'View');
  const { backgroundColor, borderWidth } = StyleSheet.flatten(first.props.style);
  return Platform.OS === 'ios' || first.props.collapsable === false || Boolean(backgroundColor || borderWidth);
};

/** Android crashes without a Google Maps key, and can when tiles come or go on a mounted map. */
const MapView = (props) => {
  const hasTiles = Children.toArray(props.children).some((child) => child.type === UrlTile);
  const [hadTiles] = useState(hasTiles);
  if (Platform.OS === 'android') {
    if (!Constants.expoConfig.extra.maps.hasGoogleMapsKey) throw new Error('API key not found');
    if (hasTiles !== hadTiles) throw new Error('Tiles changed on a mounted map');
  }
  return <View testID="map" {...props} />;
};

export default MapView;
