import { Redirect, useLocalSearchParams } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordScreen } from '@/components/auth/PasswordScreen';
import { ResetPasswordForm } from '@/components/auth/ResetPasswordForm';

export default function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { email, source } = useLocalSearchParams<{ email?: string; source?: string }>();
  if (!email) return <Redirect href="/request-code" />;

  return (
    <PasswordScreen icon={LockKeyhole} title={t('password.resetTitle')}>
      {(serverUrl) => (
        <ResetPasswordForm serverUrl={serverUrl} email={email} isCodeMailed={source === 'mail'} />
      )}
    </PasswordScreen>
  );
}
