import { CameraView } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraProps, PhotoPicker } from '../parts';
import { discardCached, keepForUpload } from './files';

const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.8;

async function shrink({ uri, width, height }: ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(
      width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE },
    );
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  context.release();
  image.release();
  return keepForUpload(saved.uri, 'image/jpeg');
}

/** The full-size copy may tell where it was taken, so it does not stay in the cache. */
const prepare = (photo: ImagePickerAsset) =>
  shrink(photo).finally(() => discardCached(photo.uri));

function Camera({ facing, onReady, onFailed }: CameraProps) {
  const camera = useRef<CameraView>(null);

  async function takePhoto() {
    const picture = await camera.current?.takePictureAsync();
    return picture ? prepare(picture) : 'cancelled';
  }

  return (
    <CameraView
      ref={camera}
      facing={facing}
      flash="auto"
      style={StyleSheet.absoluteFill}
      onCameraReady={() => onReady(takePhoto)}
      onMountError={onFailed}
    />
  );
}

export const photoPicker: PhotoPicker = {
  Camera,
  async pick() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0] ? prepare(assets[0]) : 'cancelled';
  },
};
