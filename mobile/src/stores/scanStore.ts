import { create } from 'zustand';

interface Scan {
  id: number;
  payload: string;
  source: 'camera' | 'nfc' | 'link';
}

interface ScanState {
  /** The scan whose result is shown, or will be after sign-in. */
  scan: Scan | null;
  previous: { id: number; payload: string; endedAt: number } | null;
}

/** A sticker stays in view for a moment after its result is closed. */
const repeatDelayMs = 2500;

export const useScanStore = create<ScanState>()(() => ({ scan: null, previous: null }));

export function startScan(payload: string, source: Scan['source']): void {
  useScanStore.setState(({ scan, previous }) => ({
    scan: { id: ((scan ?? previous)?.id ?? 0) + 1, payload, source },
  }));
}

/** Ignores the repeated reports of the camera. */
export function startCameraScan(payload: string): void {
  const { scan, previous } = useScanStore.getState();
  const isRepeat = previous?.payload === payload && Date.now() - previous.endedAt < repeatDelayMs;
  if (!scan && !isRepeat) startScan(payload, 'camera');
}

export function endScan(): void {
  const { scan } = useScanStore.getState();
  if (scan) useScanStore.setState({ scan: null, previous: { ...scan, endedAt: Date.now() } });
}

/** Ends a camera or NFC scan. A link's scan outlives the scanner, which its route covers briefly. */
export function endDeviceScan(): void {
  if (useScanStore.getState().scan?.source !== 'link') endScan();
}
