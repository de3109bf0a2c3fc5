import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from '@/createApp';
import { parseServerUrl } from '@/lib/serverUrl';
import type { DeviceServices } from '@/services/device/deviceServices';
import { secureStorage } from '@/services/device/secureStorage';

const services: DeviceServices = {
  secureStorage,
};

const allowedProtocols = ['https:'] as const;
const defaultUrl =
  parseServerUrl(Constants.expoConfig?.extra?.serverUrl ?? '', allowedProtocols) ?? undefined;

registerRootComponent(createApp(services, { defaultUrl, allowedProtocols }));
