import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

import type { MessageKey } from '@/i18n/translations';

/** The translated error of the field `name` of the enclosing Formik form, whose errors are message keys. */
export function useFieldError(name: string): string | undefined {
  const { t } = useTranslation();
  const [, { error }] = useField(name);
  return error && t(error as MessageKey);
}
