import type { NfcFailure, NfcReader, NfcReadResult } from '@/services/device/nfcReader';

const demoTapDelayMs = 4000;

export class FakeNfcReader implements NfcReader {
  hasSystemPrompt = false;
  hasHardware = true;
  /** Makes every read fail at once. */
  failure?: NfcFailure;
  isSettingsOpen = false;
  private resolveRead?: (result: NfcReadResult) => void;
  private demoTapTimer?: ReturnType<typeof setTimeout>;

  /** With `demoPayload`, each read finds that tag by itself after a few seconds. */
  constructor(private readonly demoPayload?: string) {}

  isSupported = async (): Promise<boolean> => this.hasHardware;

  readTag = async (): Promise<NfcReadResult> => {
    const { failure, demoPayload } = this;
    if (failure) return { failure };
    if (demoPayload) this.demoTapTimer = setTimeout(() => this.tapTag(demoPayload), demoTapDelayMs);
    return new Promise((resolve) => (this.resolveRead = resolve));
  };

  cancelRead = async (): Promise<void> => this.finishRead({ failure: 'cancelled' });

  openSettings = async (): Promise<void> => {
    this.isSettingsOpen = true;
  };

  get isReading(): boolean {
    return this.resolveRead !== undefined;
  }

  tapTag(payload: string): void {
    this.finishRead({ payload });
  }

  private finishRead(result: NfcReadResult): void {
    clearTimeout(this.demoTapTimer);
    this.resolveRead?.(result);
    this.resolveRead = undefined;
  }
}
