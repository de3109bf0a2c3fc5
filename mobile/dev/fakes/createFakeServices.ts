import type { DeviceServices } from '@/services/device/deviceServices';

import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeSecureStorage } from './FakeSecureStorage';

/** Narrows a service to its fake where tests control it. */
export interface FakeServices extends DeviceServices {
  secureStorage: FakeSecureStorage;
}

/** A fake for every device service, as the browser and Jest use them. */
export function createFakeServices(): FakeServices {
  return {
    secureStorage: new FakeSecureStorage(),
    DateTimePicker: FakeDateTimePicker,
  };
}
