import { useTranslation } from 'react-i18next';

import type { TextContext } from '@/lib/textContext';

import { useNow } from './useNow';
import { useTimeFormatter } from './useTimeFormatter';

export function useTextContext(timeZone: string): TextContext {
  const { t } = useTranslation();
  return { t, formatter: useTimeFormatter(timeZone), now: useNow() };
}
