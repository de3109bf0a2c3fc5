import { FormikProvider, useFormik } from 'formik';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { object, string } from 'yup';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { signInErrorCodes, usePasswordSignIn } from '@/hooks/useAuth';
import { getErrorMessage } from '@/lib/errorMessage';
import { hasErrorCode } from '@/services/apiError';

export function SignInForm({ serverUrl }: { serverUrl: string }): ReactElement {
  const { t } = useTranslation();
  const passwordRef = useRef<TextInput>(null);
  const signIn = usePasswordSignIn(serverUrl);

  const form = useFormik({
    initialValues: { email: '', password: '' },
    validationSchema: object({
      email: string()
        .trim()
        .required(t('auth.emailRequired'))
        .matches(/^$|^\S+@\S+$/, t('auth.emailInvalid')),
      password: string().required(t('auth.passwordRequired')),
    }),
    onSubmit: ({ email, password }, { setFieldError }) =>
      signIn.mutate(
        { email: email.trim(), password },
        {
          onError: (error) => {
            if (hasErrorCode(error, ...signInErrorCodes)) setFieldError('password', getErrorMessage(error));
          },
        },
      ),
  });

  return (
    <FormikProvider value={form}>
      <FormTextField
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={254}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <FormTextField
        ref={passwordRef}
        name="password"
        label={t('auth.password')}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        returnKeyType="go"
        onSubmitEditing={() => void form.submitForm()}
      />
      <Button label={t('auth.signIn')} isLoading={signIn.isPending} onPress={() => void form.submitForm()} />
    </FormikProvider>
  );
}
