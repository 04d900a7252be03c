import { PermissionsAndroid, Platform } from 'react-native';
import { listMicrophones } from './audio';

const ANDROID_12 = 31;

/** A call needs Nearby devices to use a Bluetooth headset. Only those who have one connected are asked. */
export async function askForHeadset() {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return;
  if (!listMicrophones().some(({ type }) => type === 'BluetoothSCO')) return;
  await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT,
  );
}
