import { useCalendars, useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { createTimeFormatter, type TimeFormatter } from '@/lib/timeFormatter';

/** The app's language with the device's region and clock format. */
export function useLocaleSettings(): { locale: string; uses24HourClock: boolean } {
  const { i18n } = useTranslation();
  const [{ regionCode }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  return {
    locale: regionCode ? `${i18n.language}-${regionCode}` : i18n.language,
    uses24HourClock: uses24hourClock ?? true,
  };
}

export function useDeviceTimeZone(): string {
  const [{ timeZone }] = useCalendars();
  return timeZone ?? 'UTC';
}

/** Formats dates and times in `timeZone`, which is a building's. */
export function useTimeFormatter(timeZone: string): TimeFormatter {
  const { t } = useTranslation();
  const localeSettings = useLocaleSettings();
  const deviceTimeZone = useDeviceTimeZone();
  return createTimeFormatter({ ...localeSettings, t, timeZone, deviceTimeZone });
}
