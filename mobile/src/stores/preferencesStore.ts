import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LanguagePreference } from '@/i18n/languages';

export type ThemePreference = 'system' | 'light' | 'dark';

interface Preferences {
  theme: ThemePreference;
  language: LanguagePreference;
  /** The building chosen in the top bar. */
  buildingId: string | null;
  /** True once the user has accepted or declined the Dashboard's offer of notifications. */
  isNotificationOfferAnswered: boolean;
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      theme: 'system',
      language: 'system',
      buildingId: null,
      isNotificationOfferAnswered: false,
    }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
