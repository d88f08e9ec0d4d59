import { type BarcodeSettings, Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { CameraAccess, CameraFeedProps } from './types';

const PRODUCT_CODES: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39'],
};

const toAccess = ({ granted, canAskAgain }: PermissionResponse): CameraAccess => {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
};

export const cameraAccess = async () => toAccess(await Camera.getCameraPermissionsAsync());

export const askCameraAccess = async () => toAccess(await Camera.requestCameraPermissionsAsync());

export const CameraFeed = ({ onCode, onFailure }: CameraFeedProps) => (
  <CameraView
    facing="back"
    barcodeScannerSettings={PRODUCT_CODES}
    onBarcodeScanned={({ data }) => onCode(data)}
    onMountError={onFailure}
    style={StyleSheet.absoluteFill}
  />
);
