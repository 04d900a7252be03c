import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { Scanner } from '../parts';

export const scanner: Scanner = {
  requestAccess: async () =>
    (await Camera.requestCameraPermissionsAsync()).granted,

  Viewfinder: ({ onScan }) => (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  ),
};
