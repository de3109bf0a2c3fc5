import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { NativeDateTimePicker } from '@/components/ui/NativeDateTimePicker';
import { createApp } from '@/createApp';
import { parseServerUrl } from '@/lib/serverUrl';
import { reportUncaughtErrors } from '@/services/crashReporter';
import { camera } from '@/services/device/camera';
import type { DeviceServices } from '@/services/device/deviceServices';
import { createExpoPushService } from '@/services/device/expoPushService';
import { nfcReader } from '@/services/device/nfcReader';
import { createPasskeys } from '@/services/device/passkeys';
import { photoPicker } from '@/services/device/photoPicker';
import { secureStorage } from '@/services/device/secureStorage';

const allowedProtocols = ['https:'] as const;
const defaultUrl =
  parseServerUrl(Constants.expoConfig?.extra?.serverUrl ?? '', allowedProtocols) ?? undefined;

const services: DeviceServices = {
  secureStorage,
  camera,
  nfcReader,
  passkeys: createPasskeys(defaultUrl),
  photoPicker,
  push: createExpoPushService(),
  DateTimePicker: NativeDateTimePicker,
};

reportUncaughtErrors(defaultUrl);
registerRootComponent(createApp(services, { defaultUrl, allowedProtocols }));
