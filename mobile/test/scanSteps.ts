import { act, screen, waitFor } from '@testing-library/react-native';

import { services, type RenderedApp } from './renderApp';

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

export async function pressButton(user: RenderedApp['user'], name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}
