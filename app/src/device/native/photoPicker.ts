import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { PhotoPicker } from '../parts';
import { keepForUpload } from './files';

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

export const photoPicker: PhotoPicker = {
  async pick(source) {
    const fromCamera = source === 'camera';
    // The system's own library picker needs no permission.
    if (fromCamera && !(await requestCameraPermissionsAsync()).granted)
      return 'denied';
    const launch = fromCamera ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launch({ mediaTypes: 'images' })).assets?.[0];
    return asset ? shrink(asset) : 'cancelled';
  },
};
