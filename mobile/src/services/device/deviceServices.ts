import type { DateTimePicker } from './dateTimePicker';
import type { SecureStorage } from './secureStorage';

/** What the app needs from the device. Each entry point passes its own implementations. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  DateTimePicker: DateTimePicker;
}
