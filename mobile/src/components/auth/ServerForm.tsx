import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useServerConfig } from '@/hooks/useServerConfig';
import type { MessageKey } from '@/i18n/translations';
import { parseServerUrl } from '@/lib/serverUrl';
import { isServerUp } from '@/services/connectivity';
import { selectServerUrl } from '@/stores/sessionStore';

interface ServerFormProps {
  initialAddress?: string;
  onConnected?: () => void;
}

export function ServerForm({ initialAddress = '', onConnected }: ServerFormProps): ReactElement {
  const { t } = useTranslation();
  const { allowedProtocols } = useServerConfig();

  const form = useFormik({
    initialValues: { address: initialAddress },
    validateOnBlur: false,
    onSubmit: async ({ address }, { setFieldError }) => {
      const serverUrl = parseServerUrl(address, allowedProtocols);
      if (!serverUrl) return setFieldError('address', 'auth.serverInvalid' satisfies MessageKey);
      if (!(await isServerUp(serverUrl))) {
        return setFieldError('address', 'auth.serverNotFound' satisfies MessageKey);
      }
      selectServerUrl(serverUrl);
      onConnected?.();
    },
  });

  return (
    <FormikProvider value={form}>
      <FormTextField
        name="address"
        label={t('auth.server')}
        hint={t('auth.serverHint')}
        placeholder={t('auth.serverPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void form.submitForm()}
      />
      <Button
        label={t('auth.connect')}
        isLoading={form.isSubmitting}
        onPress={() => void form.submitForm()}
      />
    </FormikProvider>
  );
}
