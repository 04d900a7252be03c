import { Text, TextInput, View } from 'react-native';
import type { Device } from '../src/device/device';
import { createTestCalls } from './calls';

export const CLIP = { uri: 'file:///outgoing/clip.m4a', mimeType: 'audio/mp4' };

export const PHOTO = {
  uri: 'file:///outgoing/lea.jpg',
  mimeType: 'image/jpeg',
};

/** A phone whose user allows and confirms everything. Each part is a `jest.fn` to change or check. */
export function createTestDevice() {
  const keychain = new Map<string, string>();
  return {
    MapView: ({ markers = [], ...props }) => (
      <View testID="map" {...props} markers={markers}>
        {markers.map(({ id, view }) => (
          <View key={id}>{view}</View>
        ))}
      </View>
    ),
    DateTimeInput: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    text: { Text, useScale: () => 1 },
    secureStorage: {
      read: async key => keychain.get(key) ?? null,
      write: async (key, value) => void keychain.set(key, value),
      remove: async key => void keychain.delete(key),
    },
    scanner: {
      requestAccess: jest.fn(async () => true),
      Viewfinder: props => <View testID="viewfinder" {...props} />,
    },
    sharing: { text: jest.fn(async () => {}), file: jest.fn(async () => {}) },
    photoPicker: {
      pick: jest.fn(async () => PHOTO),
      Camera: props => <View testID="camera" {...props} />,
    },
    push: {
      nameChannels: jest.fn(async () => {}),
      access: jest.fn(async () => ({
        allowed: true,
        canAsk: false,
        whenSilenced: 'rings',
      })),
      ask: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      register: jest.fn(async () => ({
        token: 'first-token',
        platform: 'ios',
      })),
      clearShown: jest.fn(async () => {}),
      onToken: jest.fn(() => () => {}),
      onMessage: jest.fn(() => () => {}),
    },
    audio: {
      record: jest.fn(async () => ({ finish: jest.fn(async () => CLIP) })),
      play: jest.fn(() => ({
        pause: jest.fn(),
        resume: jest.fn(),
        close: jest.fn(),
      })),
    },
    calls: createTestCalls(),
    dialogs: { confirm: jest.fn(async () => true) },
    files: {
      attach: jest.fn(async (form, field, file) =>
        form.append(field, file.uri),
      ),
      discard: jest.fn(async () => {}),
      discardAllBut: jest.fn(async () => {}),
      download: jest.fn(
        async url => `file:///downloads/${encodeURIComponent(url)}`,
      ),
      downloadToShare: jest.fn(async ({ name }) => ({
        uri: `file:///shared/${name}`,
        name,
      })),
      clearShared: jest.fn(async () => {}),
      clearDownloads: jest.fn(async () => {}),
    },
    links: {
      initial: jest.fn(async () => null),
      openSettings: jest.fn(),
      subscribe: jest.fn(() => () => {}),
    },
  } satisfies Device;
}
