import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

export type PhotoSource = 'camera' | 'gallery';
export type PickFailure = 'cancelled' | 'permissionDenied' | 'failed';

/** A JPEG file that is ready for upload. */
export interface PickedPhoto {
  uri: string;
  file: Blob;
}

export type PickResult = { photo: PickedPhoto } | { failure: PickFailure };

export interface PhotoPicker {
  pickPhoto: (source: PhotoSource) => Promise<PickResult>;
}

const maxSidePixels = 1600;
const maxFileBytes = 1_000_000;
const jpegQualities = [0.8, 0.65, 0.5, 0.3, 0.1];

async function saveWithinLimit(image: ImageRef): Promise<PickedPhoto> {
  for (const compress of jpegQualities) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    const file = new File(uri);
    if (file.size <= maxFileBytes) return { uri, file };
    file.delete();
  }
  throw new Error(`image does not compress to ${maxFileBytes} bytes`);
}

/** Re-encodes a small image too, because the original may be HEIC or hold a GPS position. */
async function compressImage(uri: string): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    // The picker may report a size of 0. The rendered image has the upright size.
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > maxSidePixels) {
      image.release();
      context.resize(width >= height ? { width: maxSidePixels } : { height: maxSidePixels });
      image = await context.renderAsync();
    }
    return await saveWithinLimit(image);
  } finally {
    image?.release();
    context.release();
  }
}

async function pickPhoto(source: PhotoSource): Promise<PickResult> {
  // The system's gallery picker needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { failure: 'permissionDenied' };
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const [asset] = (await launchPicker({ mediaTypes: 'images' })).assets ?? [];
  return asset ? { photo: await compressImage(asset.uri) } : { failure: 'cancelled' };
}

export const photoPicker: PhotoPicker = {
  pickPhoto: (source) => pickPhoto(source).catch(() => ({ failure: 'failed' })),
};
