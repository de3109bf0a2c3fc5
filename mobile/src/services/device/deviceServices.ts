import type { Camera } from './camera';
import type { DateTimePicker } from './dateTimePicker';
import type { NfcReader } from './nfcReader';
import type { Passkeys } from './passkeys';
import type { PhotoPicker } from './photoPicker';
import type { PushService } from './pushService';
import type { SecureStorage } from './secureStorage';

/** What the app needs from the device. Each entry point passes its own implementations. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  camera: Camera;
  nfcReader: NfcReader;
  passkeys: Passkeys;
  photoPicker: PhotoPicker;
  push: PushService;
  DateTimePicker: DateTimePicker;
}
