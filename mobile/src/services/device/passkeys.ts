import { Passkey, type PasskeyCreateRequest, type PasskeyGetRequest } from 'react-native-passkey';

export type PasskeyFailure = 'cancelled' | 'noPasskey' | 'alreadyExists' | 'noProvider' | 'failed';

/** The app passes `options` and `credential` between server and authenticator without reading them. */
export type PasskeyResult = { credential: unknown } | { failure: PasskeyFailure };

export interface Authenticator {
  createCredential: (options: unknown) => Promise<PasskeyResult>;
  getCredential: (options: unknown) => Promise<PasskeyResult>;
}

export interface Passkeys {
  /** Null if this device and build cannot use passkeys with `serverUrl`. */
  findAuthenticator: (serverUrl: string) => Authenticator | null;
}

const failuresByErrorCode: Record<string, PasskeyFailure> = {
  UserCancelled: 'cancelled',
  NoCredentials: 'noPasskey',
  CredentialAlreadyExists: 'alreadyExists',
  NoCreateOption: 'noProvider',
};

function toResult(ceremony: Promise<unknown>): Promise<PasskeyResult> {
  return ceremony.then(
    (credential) => ({ credential }),
    ({ error }: { error: string }) => ({ failure: failuresByErrorCode[error] ?? 'failed' }),
  );
}

const authenticator: Authenticator = {
  createCredential: (options) => toResult(Passkey.create(options as PasskeyCreateRequest)),
  getCredential: (options) => toResult(Passkey.get(options as PasskeyGetRequest)),
};

/**
 * The system signs any challenge for the domain that the build is associated with. Only the server
 * at `associatedUrl` gets an authenticator, or another one could relay its challenge and sign in there.
 */
export function createPasskeys(associatedUrl: string | undefined): Passkeys {
  return {
    findAuthenticator: (serverUrl) =>
      serverUrl === associatedUrl && Passkey.isSupported() ? authenticator : null,
  };
}
