import {
  type BarcodeSettings,
  Camera as ExpoCamera,
  CameraView,
  type PermissionResponse,
  PermissionStatus,
} from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPermission, ScannerViewProps } from '../services';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

function toCameraPermission(response: PermissionResponse): CameraPermission {
  if (response.granted) return 'granted';
  if (response.status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

function ScannerView(props: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={props.isTorchOn}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => props.onCodeRead(data)}
      onMountError={() => props.onUnavailable()}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => toCameraPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toCameraPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  ScannerView,
};
