import { useTranslation } from 'react-i18next';

import type { BookingTextContext } from '@/lib/bookingText';

import { useNow } from './useNow';
import { useTimeFormatter } from './useTimeFormatter';

export function useBookingTextContext({ timezone }: { timezone: string }): BookingTextContext {
  const { t } = useTranslation();
  return { t, formatter: useTimeFormatter(timezone), now: useNow() };
}
