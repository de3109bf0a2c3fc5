import { File } from 'expo-file-system';

import {
  arrangePickedFile,
  createJpeg,
  nativePicker,
  photoPicker,
  readJpegSize,
  smallJpeg,
} from './nativeImageModules';

async function pickFromGallery() {
  const result = await photoPicker.pickPhoto('gallery');
  if ('failure' in result) throw new Error(`pickPhoto failed with ${result.failure}`);
  return new File(result.photo.uri);
}

it('scales a portrait image to a height of 1600 pixels', async () => {
  arrangePickedFile(createJpeg({ width: 200, height: 3200 }));

  const file = await pickFromGallery();

  expect(readJpegSize(file.bytesSync())).toEqual({ width: 100, height: 1600 });
});

it('re-encodes a small image at its own size', async () => {
  const originalUri = arrangePickedFile(smallJpeg);

  const file = await pickFromGallery();

  expect(file.uri).not.toBe(originalUri);
  expect(readJpegSize(file.bytesSync())).toEqual({ width: 80, height: 60 });
});

it('lowers the quality until the file is at most 1 MB', async () => {
  arrangePickedFile(createJpeg({ width: 1000, height: 1000 }, 'noise'));

  const file = await pickFromGallery();

  expect(file.size).toBeLessThanOrEqual(1_000_000);
});

it('opens the gallery for images only, without asking for a permission', async () => {
  arrangePickedFile(smallJpeg);

  await pickFromGallery();

  expect(nativePicker.launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'] });
  expect(nativePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('does not open the camera when its permission is refused', async () => {
  arrangePickedFile(smallJpeg);
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhoto('camera')).toEqual({ failure: 'permissionDenied' });
  expect(nativePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('reports a cancelled pick', async () => {
  arrangePickedFile(smallJpeg);
  nativePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto('camera')).toEqual({ failure: 'cancelled' });
});

it('reports a file that cannot be decoded', async () => {
  arrangePickedFile(new Uint8Array([1, 2, 3]));

  expect(await photoPicker.pickPhoto('gallery')).toEqual({ failure: 'failed' });
});
