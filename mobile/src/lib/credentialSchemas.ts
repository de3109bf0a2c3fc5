import type { TFunction } from 'i18next';
import { string, type StringSchema } from 'yup';

const minPasswordLength = 10;

export function createEmailSchema(t: TFunction): StringSchema<string> {
  return string()
    .trim()
    .required(t('auth.emailRequired'))
    .matches(/^$|^\S+@\S+$/, t('auth.emailInvalid'));
}

export function createPasswordSchema(t: TFunction): StringSchema<string> {
  return string().required(t('auth.passwordRequired'));
}

export function createNewPasswordSchema(t: TFunction): StringSchema<string> {
  const message = t('errors.password_too_short');
  return string().required(message).min(minPasswordLength, message);
}
