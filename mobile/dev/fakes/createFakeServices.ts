import type { DeviceServices } from '@/services/device/deviceServices';

import { FakeCamera } from './FakeCamera';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeNfcReader } from './FakeNfcReader';
import { FakePasskeys } from './FakePasskeys';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePushService } from './FakePushService';
import { FakeSecureStorage } from './FakeSecureStorage';

/** Narrows a service to its fake where tests control it. */
export interface FakeServices extends DeviceServices {
  secureStorage: FakeSecureStorage;
  camera: FakeCamera;
  nfcReader: FakeNfcReader;
  passkeys: FakePasskeys;
  push: FakePushService;
}

/** A fake for every device service, as the browser and Jest use them. */
export function createFakeServices(): FakeServices {
  return {
    secureStorage: new FakeSecureStorage(),
    camera: new FakeCamera(),
    nfcReader: new FakeNfcReader(),
    passkeys: new FakePasskeys(),
    photoPicker: new FakePhotoPicker(),
    push: new FakePushService(),
    DateTimePicker: FakeDateTimePicker,
  };
}
