import { useTranslation } from 'react-i18next';

import type { BookingTextContext } from '@/lib/bookingText';
import type { Schemas } from '@/types/api';

import { useNow } from './useNow';
import { useTimeFormatter } from './useTimeFormatter';

export function useBookingTextContext(space: Schemas['SpaceSummary']): BookingTextContext {
  const { t } = useTranslation();
  return { t, formatter: useTimeFormatter(space.timezone), now: useNow() };
}
