import { act, waitFor } from '@testing-library/react-native';

import { services } from '../support/renderApp';

export function getStickerUrl(tagCode: string): string {
  return `https://stickers.example.org/s/${tagCode}`;
}

export async function waitForCamera(): Promise<void> {
  await waitFor(() => expect(services.camera.scanner).toBeDefined());
}

export async function scanSticker(tagCode: string): Promise<void> {
  await waitForCamera();
  act(() => services.camera.scanner?.onScan(getStickerUrl(tagCode)));
}
