import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { NativeDateTimePicker } from '@/components/ui/NativeDateTimePicker';
import { createApp } from '@/createApp';
import { parseServerUrl } from '@/lib/serverUrl';
import { camera } from '@/services/device/camera';
import type { DeviceServices } from '@/services/device/deviceServices';
import { createExpoPushService } from '@/services/device/expoPushService';
import { nfcReader } from '@/services/device/nfcReader';
import { secureStorage } from '@/services/device/secureStorage';

const services: DeviceServices = {
  secureStorage,
  camera,
  nfcReader,
  push: createExpoPushService(),
  DateTimePicker: NativeDateTimePicker,
};

const allowedProtocols = ['https:'] as const;
const defaultUrl =
  parseServerUrl(Constants.expoConfig?.extra?.serverUrl ?? '', allowedProtocols) ?? undefined;

registerRootComponent(createApp(services, { defaultUrl, allowedProtocols }));
