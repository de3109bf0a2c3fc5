import { FormikProvider, useFormik } from 'formik';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { object, string } from 'yup';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { codeErrorCodes, newPasswordErrorCodes, useRequestCode, useResetPassword } from '@/hooks/usePassword';
import type { MessageKey } from '@/i18n/translations';
import { newPasswordSchema } from '@/lib/credentialSchemas';
import { getErrorMessageKey } from '@/lib/errorMessage';
import { hasErrorCode } from '@/services/apiError';
import { showToast } from '@/stores/toastStore';

import { NewPasswordField } from './CredentialFields';

interface ResetPasswordFormProps {
  serverUrl: string;
  email: string;
  isCodeMailed: boolean;
}

export function ResetPasswordForm({ serverUrl, email, isCodeMailed }: ResetPasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const passwordRef = useRef<TextInput>(null);
  const resetPassword = useResetPassword(serverUrl);
  const resendCode = useRequestCode(serverUrl, () => showToast({ message: t('password.codeResent') }));

  const form = useFormik({
    initialValues: { code: '', newPassword: '' },
    validationSchema: object({
      code: string()
        .trim()
        .required('password.codeRequired' satisfies MessageKey),
      newPassword: newPasswordSchema,
    }),
    onSubmit: (values, { setFieldError }) =>
      resetPassword.mutate(
        { email, ...values },
        {
          onError: (error) => {
            const messageKey = getErrorMessageKey(error);
            if (hasErrorCode(error, ...codeErrorCodes)) setFieldError('code', messageKey);
            if (hasErrorCode(error, ...newPasswordErrorCodes)) setFieldError('newPassword', messageKey);
          },
        },
      ),
  });

  return (
    <FormikProvider value={form}>
      <Text tone="secondary">
        {t(isCodeMailed ? 'password.codeMailed' : 'password.codeIssued', { email })}
      </Text>
      <Card className="gap-3 p-5">
        <FormTextField
          name="code"
          label={t('password.code')}
          placeholder={t('password.codePlaceholder')}
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={40}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <NewPasswordField ref={passwordRef} onSubmitEditing={() => void form.submitForm()} />
        <Button
          label={t('password.saveAndSignIn')}
          isLoading={resetPassword.isPending}
          onPress={() => void form.submitForm()}
        />
        {isCodeMailed && (
          <Button
            variant="text"
            size="medium"
            label={t('password.resendCode')}
            isLoading={resendCode.isPending}
            onPress={() => resendCode.mutate(email)}
          />
        )}
      </Card>
    </FormikProvider>
  );
}
