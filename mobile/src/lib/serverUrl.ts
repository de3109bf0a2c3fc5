export interface ServerConfig {
  /** The server that the sign-in screen proposes. Without one, it asks for an address. */
  defaultUrl?: string;
  allowedProtocols: readonly ('https:' | 'http:')[];
}

/** Returns `address` as a base URL without a trailing slash, or null if it is not an allowed one. */
export function parseServerUrl(address: string, allowedProtocols: readonly string[]): string | null {
  const text = address.trim();
  if (/\s/.test(text)) return null;
  try {
    const url = new URL(text.includes('://') ? text : `https://${text}`);
    if (!allowedProtocols.includes(url.protocol) || url.username || url.password) return null;
    return url.origin + url.pathname.replace(/\/+$/, '');
  } catch {
    return null;
  }
}

/** Omits the default protocol, so that `parseServerUrl` reverses it. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
