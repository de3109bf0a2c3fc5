import Constants from 'expo-constants';
import { FormikProvider, useFormik } from 'formik';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { object, string } from 'yup';

import { PasswordField } from '@/components/auth/CredentialFields';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useAddPasskey } from '@/hooks/usePasskeys';
import type { MessageKey } from '@/i18n/translations';
import { passwordSchema } from '@/lib/credentialSchemas';
import { maxTextLength } from '@/lib/text';
import type { Authenticator } from '@/services/device/passkeys';

import { getPasswordErrorKey } from './getPasswordErrorKey';

interface AddPasskeyFormProps {
  authenticator: Authenticator;
  onAdded: () => void;
}

export function AddPasskeyForm({ authenticator, onAdded }: AddPasskeyFormProps): ReactElement {
  const { t } = useTranslation();
  const passwordRef = useRef<TextInput>(null);
  const addPasskey = useAddPasskey(authenticator, onAdded);

  const form = useFormik({
    initialValues: { name: Constants.deviceName ?? '', password: '' },
    validationSchema: object({
      name: string()
        .trim()
        .required('passkeys.nameRequired' satisfies MessageKey),
      password: passwordSchema,
    }),
    onSubmit: (values, { setFieldError }) =>
      addPasskey.mutate(values, {
        onError: (error) => setFieldError('password', getPasswordErrorKey(error)),
      }),
  });

  return (
    <FormikProvider value={form}>
      <FormTextField
        name="name"
        label={t('passkeys.name')}
        maxLength={maxTextLength}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        hint={t('passkeys.passwordHint')}
        onSubmitEditing={() => void form.submitForm()}
      />
      <Button
        label={t('passkeys.create')}
        isLoading={addPasskey.isPending}
        onPress={() => void form.submitForm()}
      />
    </FormikProvider>
  );
}
