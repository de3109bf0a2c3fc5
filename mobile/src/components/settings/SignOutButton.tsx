import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { signOut } from '@/hooks/useAuth';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      className="mt-3"
      label={t('auth.signOut')}
      icon={LogOut}
      variant="danger"
      sheet={{
        icon: LogOut,
        isDestructive: true,
        title: t('settings.signOut.title'),
        message: t('settings.signOut.message'),
        confirmLabel: t('settings.signOut.confirm'),
        onConfirm: signOut,
      }}
    />
  );
}
