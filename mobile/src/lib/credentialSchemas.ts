import { string } from 'yup';

import type { MessageKey } from '@/i18n/translations';

const minPasswordLength = 10;

export const emailSchema = string()
  .trim()
  .required('auth.emailRequired' satisfies MessageKey)
  .matches(/^$|^\S+@\S+$/, 'auth.emailInvalid' satisfies MessageKey);

export const passwordSchema = string().required('auth.passwordRequired' satisfies MessageKey);

const tooShortKey: MessageKey = 'errors.password_too_short';
export const newPasswordSchema = string().required(tooShortKey).min(minPasswordLength, tooShortKey);
