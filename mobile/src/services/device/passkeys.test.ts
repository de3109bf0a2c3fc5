import { NativeModules, Platform } from 'react-native';

import type * as passkeysModule from './passkeys';

const nativePasskey = { create: jest.fn(), get: jest.fn() };
NativeModules.Passkey = nativePasskey;
// The library reads its native module when it loads.
const { createPasskeys } = jest.requireActual<typeof passkeysModule>('./passkeys');

const serverUrl = 'https://alcove.example.org';
const options = { challenge: 'Y2hhbGxlbmdl', rpId: 'alcove.example.org' };
const credential = { id: 'aWQ', response: { signature: 'c2ln' } };
const isIos = Platform.OS === 'ios';

function setSystemVersion(version: string | number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function findAuthenticator(url = serverUrl) {
  return createPasskeys(serverUrl).findAuthenticator(url);
}

beforeEach(() => setSystemVersion(isIos ? '15.0' : 28));

it('has no authenticator on a system without passkeys', () => {
  setSystemVersion(isIos ? '14.8' : 27);

  expect(findAuthenticator()).toBeNull();
});

it('has no authenticator for a server that the build is not associated with', () => {
  expect(findAuthenticator('https://other.example.org')).toBeNull();
  expect(createPasskeys(undefined).findAuthenticator(serverUrl)).toBeNull();
});

it('passes the options to the system and returns its credential', async () => {
  nativePasskey.get.mockResolvedValue(isIos ? credential : JSON.stringify(credential));

  const result = await findAuthenticator()?.getCredential(options);

  expect(JSON.parse(nativePasskey.get.mock.lastCall[0])).toEqual(options);
  expect(result).toEqual({ credential });
});

it.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'noPasskey'],
  ['CredentialAlreadyExists', 'alreadyExists'],
  ['NoCreateOption', 'noProvider'],
  ['BadConfiguration', 'failed'],
  [undefined, 'failed'],
])('reports the native error %s as %s', async (code, failure) => {
  nativePasskey.create.mockRejectedValue({ code });

  const result = await findAuthenticator()?.createCredential({ ...options, user: { id: 'dXNlcg' } });

  expect(result).toEqual({ failure });
});
