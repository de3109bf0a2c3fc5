import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/services/device/secureStorage';

/** Stores values unencrypted, for hosts without a keychain. */
export class FakeSecureStorage implements SecureStorage {
  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(`secure/${key}`);
  }

  setItem(key: string, value: string): Promise<void> {
    return AsyncStorage.setItem(`secure/${key}`, value);
  }
}
