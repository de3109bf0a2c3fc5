import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform, TextInput } from 'react-native';

import { NativeDateTimePicker } from '@/components/ui/NativeDateTimePicker';
import { createApp } from '@/createApp';
import { camera } from '@/services/device/camera';
import type { DeviceServices } from '@/services/device/deviceServices';
import { createExpoPushService } from '@/services/device/expoPushService';
import { photoPicker } from '@/services/device/photoPicker';
import { secureStorage } from '@/services/device/secureStorage';

import { createFakeServices } from './fakes/createFakeServices';
import { FakeNfcReader } from './fakes/FakeNfcReader';

/** The real services that Expo Go can run. */
const expoGoServices: Partial<DeviceServices> = {
  secureStorage,
  camera,
  photoPicker,
  // server/dev only records pushes, so the phone registers no token and schedules its own reminders.
  push: { ...createExpoPushService(), register: async () => null },
  DateTimePicker: NativeDateTimePicker,
};

const isBrowser = Platform.OS === 'web';
const fakeServices = { ...createFakeServices(), nfcReader: new FakeNfcReader('demo-desk-2-06') };
const services = { ...fakeServices, ...(isBrowser ? {} : expoGoServices) };

// react-native-web lacks this function, which a text field in a sheet calls when it loses focus.
if (isBrowser) Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// react-native-web ignores `thumbColor` while a switch is on, and draws the thumb teal.
const switchThumbRule = 'div:has(+ input[role="switch"]) { background-color: white !important }';
if (isBrowser) document.head.insertAdjacentHTML('beforeend', `<style>${switchThumbRule}</style>`);

// The debugger's console and Playwright control the fakes through this global.
Object.assign(globalThis, { fakeServices });

// server/dev runs on the host that serves the bundle, and start.mjs passes its port.
const { hostname } = isBrowser ? window.location : new URL(`http://${Constants.expoConfig?.hostUri}`);
const defaultUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 8080}`;

registerRootComponent(createApp(services, { defaultUrl, allowedProtocols: ['https:', 'http:'] }));
