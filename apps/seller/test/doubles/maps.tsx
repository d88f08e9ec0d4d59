import Constants from 'expo-constants';
import { Children, useState } from 'react';
import { Platform, View } from 'react-native';

export const UrlTile = (props) => <View testID="tiles" {...props} />;
export const Marker = (props) => <View testID="marker" {...props} />;
export const Polyline = (props) => <View testID="line" {...props} />;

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
