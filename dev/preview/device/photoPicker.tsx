import type {
  CameraProps,
  LocalFile,
  PhotoPicker,
} from '@mitaine/app/src/device/parts';
import { useEffect } from 'react';

const LONGEST_SIDE = 1024;

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function shrink(file: File): Promise<LocalFile> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, LONGEST_SIDE / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const mimeType = 'image/jpeg';
  return { uri: canvas.toDataURL(mimeType, 0.8), mimeType };
}

async function pick() {
  const file = await chooseFile();
  return file ? shrink(file) : 'cancelled';
}

function Camera({ onReady }: CameraProps) {
  useEffect(() => onReady(pick), [onReady]);
  return null;
}

/** The browser's file chooser stands in for both the library and the shutter. */
export const photoPicker: PhotoPicker = { pick, Camera };
