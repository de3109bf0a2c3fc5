import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LanguagePreference } from '@/i18n/languages';
import type { LocalTime } from '@/lib/buildingTime';

export type ThemePreference = 'system' | 'light' | 'dark';

interface Preferences {
  theme: ThemePreference;
  language: LanguagePreference;
  /** The building chosen in the top bar. */
  buildingId: string | null;
  /** The arrival time last chosen for a whole-day desk. */
  arrivalTime: LocalTime;
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      theme: 'system',
      language: 'system',
      buildingId: null,
      arrivalTime: '09:00',
    }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
