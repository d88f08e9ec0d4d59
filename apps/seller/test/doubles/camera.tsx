import { View } from 'react-native';

import { createPermission } from './permission';

export const permission = createPermission();

export const Camera = { getCameraPermissionsAsync: permission.get, requestCameraPermissionsAsync: permission.request };

/** Tests fire `barcodeScanned` on it, once for each frame. */
export const CameraView = (props) => <View testID="camera" {...props} />;
