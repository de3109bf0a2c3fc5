import { Platform } from 'react-native';
// This import throws without the native module, so other modules import only this file's types.
import NfcManager, { Ndef, NfcError, NfcTech, type NdefRecord } from 'react-native-nfc-manager';

export type NfcFailure = 'cancelled' | 'disabled' | 'denied' | 'unreadable';

/** `payload` is empty for a tag that holds neither a link nor text. */
export type NfcReadResult = { payload: string } | { failure: NfcFailure };

export interface NfcReader {
  /** True if the system shows `prompt` in a sheet of its own during a read. */
  hasSystemPrompt: boolean;
  isSupported: () => Promise<boolean>;
  /** Waits for one tag. */
  readTag: (prompt: string) => Promise<NfcReadResult>;
  cancelRead: () => Promise<void>;
  /** Opens the setting that turns NFC on, after a `disabled` failure. */
  openSettings: () => Promise<unknown>;
}

let startPromise: Promise<void> | undefined;

function decodeRecord(record: NdefRecord): string {
  const bytes = Uint8Array.from(record.payload);
  if (Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_URI)) return Ndef.uri.decodePayload(bytes);
  if (Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT)) return Ndef.text.decodePayload(bytes);
  return '';
}

function toFailure(error: unknown): NfcFailure {
  if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout) return 'cancelled';
  return error instanceof NfcError.SecurityViolation ? 'denied' : 'unreadable';
}

async function readTag(prompt: string): Promise<NfcReadResult> {
  try {
    // Android would wait forever while NFC is off. iOS has no such setting.
    if (!(await NfcManager.isEnabled())) return { failure: 'disabled' };
    await (startPromise ??= NfcManager.start());
    await NfcManager.requestTechnology(NfcTech.Ndef, { alertMessage: prompt });
    const tag = await NfcManager.getTag();
    return { payload: tag?.ndefMessage?.map(decodeRecord).find(Boolean) ?? '' };
  } catch (error) {
    return { failure: toFailure(error) };
  } finally {
    await NfcManager.cancelTechnologyRequest();
  }
}

export const nfcReader: NfcReader = {
  hasSystemPrompt: Platform.OS === 'ios',
  isSupported: () => NfcManager.isSupported(),
  readTag,
  cancelRead: () => NfcManager.cancelTechnologyRequest(),
  openSettings: () => NfcManager.goToNfcSetting(),
};
