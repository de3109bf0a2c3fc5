import { router } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { Button } from '@/components/ui/Button';
import { signInErrorCodes, usePasswordSignIn } from '@/hooks/useAuth';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { emailSchema, passwordSchema } from '@/lib/credentialSchemas';
import { getErrorMessageKey } from '@/lib/errorMessage';
import { hasErrorCode } from '@/services/apiError';

import { EmailField, PasswordField } from './CredentialFields';
import { PasskeySignInButton } from './PasskeySignInButton';

export function SignInForm({ serverUrl }: { serverUrl: string }): ReactElement {
  const { t } = useTranslation();
  const passwordRef = useRef<TextInput>(null);
  const signIn = usePasswordSignIn(serverUrl);
  const authenticator = useDeviceServices().passkeys.findAuthenticator(serverUrl);

  const form = useFormik({
    initialValues: { email: '', password: '' },
    validationSchema: object({ email: emailSchema, password: passwordSchema }),
    onSubmit: ({ email, password }, { setFieldError }) =>
      signIn.mutate(
        { email: email.trim(), password },
        {
          onError: (error) => {
            if (hasErrorCode(error, ...signInErrorCodes))
              setFieldError('password', getErrorMessageKey(error));
          },
        },
      ),
  });

  return (
    <FormikProvider value={form}>
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField ref={passwordRef} onSubmitEditing={() => void form.submitForm()} />
      <Button label={t('auth.signIn')} isLoading={signIn.isPending} onPress={() => void form.submitForm()} />
      {authenticator && <PasskeySignInButton serverUrl={serverUrl} authenticator={authenticator} />}
      <Button
        variant="text"
        size="medium"
        className="-mx-3 -mb-2"
        label={t('password.forgot')}
        onPress={() => router.navigate({ pathname: '/request-code', params: { email: form.values.email } })}
      />
    </FormikProvider>
  );
}
