import { NativeModules, Platform } from 'react-native';
import type * as NfcLibrary from 'react-native-nfc-manager';

import type * as NfcReaderModule from './nfcReader';

type Callback = (error: string | null, result?: unknown) => void;

function reply(error: string | null, result?: unknown) {
  return (...parameters: unknown[]) => (parameters.at(-1) as Callback)(error, result);
}

// Only the native module is replaced, so the library's own JavaScript runs.
const nativeNfc = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  start: jest.fn(reply(null)),
  isSupported: jest.fn(reply(null, true)),
  isEnabled: jest.fn(reply(null, true)),
  hasTagEventRegistration: jest.fn(reply(null, true)),
  requestTechnology: jest.fn(reply(null, 'Ndef')),
  getTag: jest.fn(reply(null, {})),
  cancelTechnologyRequest: jest.fn(reply(null)),
};
NativeModules.NfcManager = nativeNfc;
const { Ndef } = jest.requireActual<typeof NfcLibrary>('react-native-nfc-manager');
const { nfcReader } = jest.requireActual<typeof NfcReaderModule>('./nfcReader');

const isIos = Platform.OS === 'ios';

afterEach(() => jest.clearAllMocks());

it('reports a device without NFC', async () => {
  nativeNfc.isSupported.mockImplementationOnce(reply(null, false));

  expect(await nfcReader.isSupported()).toBe(false);
});

it.each([
  ['a link', [Ndef.uriRecord('https://alcove.example.org/s/ABC')], 'https://alcove.example.org/s/ABC'],
  [
    'text after another record',
    [Ndef.androidApplicationRecord('org.example'), Ndef.textRecord('ABC')],
    'ABC',
  ],
  ['nothing', undefined, ''],
])('reads a tag that holds %s', async (_, ndefMessage, payload) => {
  nativeNfc.getTag.mockImplementationOnce(reply(null, { ndefMessage }));

  expect(await nfcReader.readTag('Hold still')).toEqual({ payload });
});

it('passes the prompt for the system sheet', async () => {
  await nfcReader.readTag('Hold still');

  expect(nativeNfc.requestTechnology.mock.lastCall?.[1]).toMatchObject({ alertMessage: 'Hold still' });
});

it('releases the reader after a tag', async () => {
  await nfcReader.readTag('Hold still');

  expect(nativeNfc.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

it('releases the reader after an error', async () => {
  nativeNfc.getTag.mockImplementationOnce(reply('tag was lost'));

  expect(await nfcReader.readTag('Hold still')).toEqual({ failure: 'unreadable' });
  expect(nativeNfc.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

it.each(
  isIos
    ? [
        ['NFCError:200', 'cancelled'],
        ['NFCError:201', 'cancelled'],
        ['NFCError:2', 'denied'],
      ]
    : [['cancelled', 'cancelled']],
)('reports the native error %s as %s', async (nativeError, failure) => {
  nativeNfc.requestTechnology.mockImplementationOnce(reply(nativeError));

  expect(await nfcReader.readTag('Hold still')).toEqual({ failure });
});

it('does not wait for a tag while NFC is off, which only Android allows', async () => {
  nativeNfc.isEnabled.mockImplementationOnce(reply(null, false));

  expect(await nfcReader.readTag('Hold still')).toEqual(isIos ? { payload: '' } : { failure: 'disabled' });
});
