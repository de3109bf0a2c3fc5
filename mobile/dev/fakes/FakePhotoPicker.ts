import type { PhotoPicker, PickFailure, PickResult } from '@/services/device/photoPicker';

/** Opens the browser's file dialog for both sources, and does not compress. */
export class FakePhotoPicker implements PhotoPicker {
  /** Makes every pick fail at once. */
  failure?: PickFailure;

  pickPhoto = async (): Promise<PickResult> => {
    if (this.failure) return { failure: this.failure };
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/jpeg' });
    await new Promise((resolve) => Object.assign(input, { onchange: resolve, oncancel: resolve }).click());
    const file = input.files?.[0];
    return file ? { photo: { uri: URL.createObjectURL(file), file } } : { failure: 'cancelled' };
  };
}
