import { createContext, use } from 'react';

import type { ServerConfig } from '@/lib/serverUrl';
import { useSessionStore } from '@/stores/sessionStore';

export const ServerConfigContext = createContext<ServerConfig>({ allowedProtocols: ['https:'] });

export function useServerConfig(): ServerConfig {
  return use(ServerConfigContext);
}

/** The server to sign in to: the user's choice, else the default of the build. */
export function useServerUrl(): string | undefined {
  const { defaultUrl } = useServerConfig();
  return useSessionStore((state) => state.selectedServerUrl) ?? defaultUrl;
}
