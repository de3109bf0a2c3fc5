/**
 * Fakes of the native halves of expo-image-picker and expo-image-manipulator. They read and write real
 * JPEG data in the in-memory file system that expo-file-system ships for Jest.
 */
import { File, Paths } from 'expo-file-system';
import type { ImageResult, SaveOptions } from 'expo-image-manipulator';
import jpeg from 'jpeg-js';
import { randomUUID } from 'node:crypto';

import type { Size } from '@/lib/viewport';
import type { PhotoPicker } from '@/services/device/photoPicker';

interface Bitmap extends Size {
  /** RGBA */
  data: Uint8Array;
}

/** `getColor` returns a pixel as 0xBBGGRR. */
function createBitmap({ width, height }: Size, getColor: (x: number, y: number) => number): Bitmap {
  const pixels = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) pixels[y * width + x] = getColor(x, y);
  }
  return { width, height, data: new Uint8Array(pixels.buffer) };
}

/** Coloured stripes or, for a file that compresses badly, noise. */
export function createJpeg(size: Size, pattern: 'stripes' | 'noise' = 'stripes'): Uint8Array {
  let seed = 1;
  const getNoise = (): number => (seed = (seed * 48271) % 2147483647);
  const getStripe = (x: number, y: number): number => ((x >> 4) * 0x0305 + (y >> 4) * 0x070000) & 0xffffff;
  return jpeg.encode(createBitmap(size, pattern === 'noise' ? getNoise : getStripe), 95).data;
}

export const smallJpeg = createJpeg({ width: 80, height: 60 });

function decodeJpeg(bytes: Uint8Array): Bitmap {
  return jpeg.decode(bytes, { useTArray: true, maxMemoryUsageInMB: 1024 });
}

export function readJpegSize(bytes: Uint8Array): Size {
  const { width, height } = decodeJpeg(bytes);
  return { width, height };
}

function writeCacheFile(bytes: Uint8Array): string {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.create();
  file.write(bytes);
  return file.uri;
}

class FakeImageRef {
  readonly width: number;
  readonly height: number;

  constructor(private bitmap: Bitmap | null) {
    this.width = bitmap!.width;
    this.height = bitmap!.height;
  }

  async saveAsync({ compress = 1 }: SaveOptions): Promise<ImageResult> {
    if (!this.bitmap) throw new Error('saveAsync was called on a released image');
    const uri = writeCacheFile(jpeg.encode(this.bitmap, compress * 100).data);
    return { uri, width: this.width, height: this.height };
  }

  release(): void {
    this.bitmap = null;
  }
}

class FakeContext {
  private bitmap: Bitmap;

  constructor(uri: string) {
    this.bitmap = decodeJpeg(new File(uri).bytesSync());
  }

  /** As documented, an omitted side follows from the aspect ratio. */
  resize(size: Partial<Size>): this {
    const { width, height, data } = this.bitmap;
    const scale = size.width ? size.width / width : size.height! / height;
    const pixels = new Uint32Array(data.buffer);
    this.bitmap = createBitmap(
      { width: size.width ?? Math.round(width * scale), height: size.height ?? Math.round(height * scale) },
      (x, y) => pixels[((y / scale) | 0) * width + ((x / scale) | 0)]!,
    );
    return this;
  }

  async renderAsync(): Promise<FakeImageRef> {
    return new FakeImageRef(this.bitmap);
  }

  release(): void {}
}

const nativeManipulator = { Context: FakeContext, manipulate: (uri: string) => new FakeContext(uri) };

export const nativePicker = {
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
};

/** Makes the camera and the gallery return `bytes`. Returns the URI of the picked file. */
export function arrangePickedFile(bytes: Uint8Array): string {
  const uri = writeCacheFile(bytes);
  // The documentation allows a width and height of 0.
  const result = { canceled: false, assets: [{ uri, width: 0, height: 0 }] };
  nativePicker.requestCameraPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  nativePicker.launchCameraAsync.mockReset().mockResolvedValue(result);
  nativePicker.launchImageLibraryAsync.mockReset().mockResolvedValue(result);
  return uri;
}

jest.doMock('expo-image-picker/src/ExponentImagePicker', () => nativePicker);
jest.doMock('expo-image-manipulator/src/NativeImageManipulatorModule', () => nativeManipulator);

/** The app's real service, loaded on top of the fakes. */
export const { photoPicker } = jest.requireActual<{ photoPicker: PhotoPicker }>(
  '@/services/device/photoPicker',
);
