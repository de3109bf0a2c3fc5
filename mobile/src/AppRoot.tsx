import 'intl-pluralrules';

import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { DeviceServicesContext } from '@/hooks/useDeviceServices';
import { ServerConfigContext } from '@/hooks/useServerConfig';
import type { ServerConfig } from '@/lib/serverUrl';
import type { DeviceServices } from '@/services/device/deviceServices';

interface AppRootProps extends Pick<ComponentProps<typeof ExpoRoot>, 'context' | 'location'> {
  services: DeviceServices;
  serverConfig: ServerConfig;
}

export function AppRoot({ services, serverConfig, ...routerProps }: AppRootProps): ReactElement {
  return (
    <DeviceServicesContext value={services}>
      <ServerConfigContext value={serverConfig}>
        <ExpoRoot {...routerProps} />
      </ServerConfigContext>
    </DeviceServicesContext>
  );
}
