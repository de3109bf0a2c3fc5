import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsSection } from '@/components/settings/SettingsSection';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSignOutOtherDevices } from '@/hooks/usePassword';

import { ChangePasswordForm } from './ChangePasswordForm';

export function SecuritySection(): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'password' | 'signOut'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const signOutOthers = useSignOutOtherDevices(closeSheet);

  return (
    <>
      <SettingsSection title={t('security.title')}>
        <ListRow
          icon={LockKeyhole}
          title={t('security.changePassword')}
          onPress={() => setOpenSheet('password')}
        />
        <ListRow icon={KeyRound} title={t('passkeys.title')} onPress={() => router.push('/passkeys')} />
        <ListRow
          icon={MonitorSmartphone}
          title={t('security.signOutOthers')}
          onPress={() => setOpenSheet('signOut')}
        />
      </SettingsSection>
      <Sheet
        isOpen={openSheet === 'password'}
        onClose={closeSheet}
        title={t('security.changePassword')}
        subtitle={t('security.changePasswordMessage')}
      >
        <ChangePasswordForm onChanged={closeSheet} />
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'signOut'}
        onClose={closeSheet}
        onConfirm={() => signOutOthers.mutate()}
        icon={MonitorSmartphone}
        title={t('security.signOutOthersTitle')}
        message={t('security.signOutOthersMessage')}
        confirmLabel={t('security.signOutOthersConfirm')}
        isDestructive
        isLoading={signOutOthers.isPending}
      />
    </>
  );
}
