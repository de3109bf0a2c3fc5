import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { NativeDateTimePicker } from '@/components/ui/NativeDateTimePicker';
import { createApp } from '@/createApp';
import { parseServerUrl } from '@/lib/serverUrl';
import type { DeviceServices } from '@/services/device/deviceServices';
import { secureStorage } from '@/services/device/secureStorage';

const services: DeviceServices = {
  secureStorage,
  DateTimePicker: NativeDateTimePicker,
};

const allowedProtocols = ['https:'] as const;
const defaultUrl =
  parseServerUrl(Constants.expoConfig?.extra?.serverUrl ?? '', allowedProtocols) ?? undefined;

registerRootComponent(createApp(services, { defaultUrl, allowedProtocols }));
