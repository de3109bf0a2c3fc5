import { router, useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordScreen } from '@/components/auth/PasswordScreen';
import { RequestCodeForm } from '@/components/auth/RequestCodeForm';

export default function RequestCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { email: initialEmail = '' } = useLocalSearchParams<{ email?: string }>();
  return (
    <PasswordScreen icon={Mail} title={t('password.requestTitle')}>
      {(serverUrl) => (
        <RequestCodeForm
          serverUrl={serverUrl}
          initialEmail={initialEmail}
          onContinue={(email, source) =>
            router.navigate({ pathname: '/reset-password', params: { email, source } })
          }
        />
      )}
    </PasswordScreen>
  );
}
