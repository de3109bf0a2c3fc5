import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Logo } from '@/components/ui/Logo';
import { useLoadError } from '@/hooks/useLoadError';
import { useMe } from '@/hooks/useMe';
import { getErrorMessage } from '@/lib/errorMessage';
import { useSessionStore } from '@/stores/sessionStore';
import { useThemeColors } from '@/theme/useTheme';

import { AccountLockScreen } from './AccountLockScreen';

function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View className="flex-1 items-center justify-center gap-6 bg-background">
      <Logo />
      <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />
    </View>
  );
}

function LicenceCheck({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const meQuery = useMe();
  const { data: user, isPaused } = meQuery;
  const { error } = useLoadError(meQuery);

  if (user) {
    const { licenceRoom, licenceDesk, name } = user.organisation;
    if (licenceRoom || licenceDesk) return children;
    const message = t('auth.noLicenceMessage', { organisation: name });
    return (
      <AccountLockScreen
        query={meQuery}
        icon={BadgeAlert}
        title={t('errors.no_active_licence')}
        message={message}
      />
    );
  }
  if (isPaused) {
    return (
      <AccountLockScreen
        query={meQuery}
        icon={CloudOff}
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (error) {
    return (
      <AccountLockScreen
        query={meQuery}
        icon={CloudOff}
        title={t('common.loadFailedTitle')}
        message={getErrorMessage(error, t)}
      />
    );
  }
  return <LoadingScreen />;
}

/** Renders `children` only for a signed-in user whose organisation has a licence. */
export function LicenceGate({ children }: PropsWithChildren): ReactElement | null {
  const token = useSessionStore((state) => state.session?.token);
  return token ? <LicenceCheck key={token}>{children}</LicenceCheck> : null;
}
