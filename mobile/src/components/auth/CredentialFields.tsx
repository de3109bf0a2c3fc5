import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { maxEmailLength } from '@/lib/text';

type FieldProps = Partial<TextFieldProps>;

/** Bound to `email` of the enclosing Formik form. */
export function EmailField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={maxEmailLength}
      {...props}
    />
  );
}

export function PasswordField({ name = 'password', ...props }: FieldProps & { name?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name={name}
      label={t('auth.password')}
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={200}
      returnKeyType="go"
      {...props}
    />
  );
}

/** Bound to `newPassword` of the enclosing Formik form. */
export function NewPasswordField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      name="newPassword"
      label={t('password.new')}
      hint={t('password.newHint')}
      autoComplete="new-password"
      {...props}
    />
  );
}
