import { FormikProvider, useFormik } from 'formik';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { NewPasswordField, PasswordField } from '@/components/auth/CredentialFields';
import { Button } from '@/components/ui/Button';
import { newPasswordErrorCodes, useChangePassword } from '@/hooks/usePassword';
import { newPasswordSchema, passwordSchema } from '@/lib/credentialSchemas';
import { getErrorMessageKey } from '@/lib/errorMessage';
import { hasErrorCode } from '@/services/apiError';

import { getPasswordErrorKey } from './getPasswordErrorKey';

export function ChangePasswordForm({ onChanged }: { onChanged: () => void }): ReactElement {
  const { t } = useTranslation();
  const newPasswordRef = useRef<TextInput>(null);
  const changePassword = useChangePassword(onChanged);

  const form = useFormik({
    initialValues: { currentPassword: '', newPassword: '' },
    validationSchema: object({
      currentPassword: passwordSchema,
      newPassword: newPasswordSchema,
    }),
    onSubmit: (values, { setErrors }) =>
      changePassword.mutate(values, {
        onError: (error) =>
          setErrors({
            currentPassword: getPasswordErrorKey(error),
            newPassword: hasErrorCode(error, ...newPasswordErrorCodes)
              ? getErrorMessageKey(error)
              : undefined,
          }),
      }),
  });

  return (
    <FormikProvider value={form}>
      <PasswordField
        name="currentPassword"
        label={t('security.currentPassword')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordRef.current?.focus()}
      />
      <NewPasswordField ref={newPasswordRef} onSubmitEditing={() => void form.submitForm()} />
      <Button
        label={t('security.savePassword')}
        isLoading={changePassword.isPending}
        onPress={() => void form.submitForm()}
      />
    </FormikProvider>
  );
}
