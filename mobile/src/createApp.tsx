import './global.css';

import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';

import type { ServerConfig } from '@/lib/serverUrl';
import type { DeviceServices } from '@/services/device/deviceServices';

import { AppRoot } from './AppRoot';

const routes = require.context('./app');

/** Returns the root component for an entry point to register. */
export function createApp(services: DeviceServices, serverConfig: ServerConfig): ComponentType {
  void preventAutoHideAsync();
  return function App(): ReactElement {
    return <AppRoot context={routes} services={services} serverConfig={serverConfig} />;
  };
}
