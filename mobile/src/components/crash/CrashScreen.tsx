import { hide as hideSplashScreen } from 'expo-splash-screen';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { signOut } from '@/hooks/useAuth';
import { useServerConfig } from '@/hooks/useServerConfig';
import { reportCrash } from '@/services/crashReporter';
import { queryClient } from '@/services/queryClient';
import { isOnline } from '@/stores/connectivityStore';
import { useSessionStore } from '@/stores/sessionStore';

interface CrashScreenProps {
  error: unknown;
  onRestart: () => void;
}

export function CrashScreen({ error, onRestart }: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  const { defaultUrl } = useServerConfig();
  const isSignedIn = useSessionStore((state) => state.session !== null);

  useEffect(() => {
    hideSplashScreen();
    void reportCrash(error, defaultUrl);
  }, [error, defaultUrl]);

  function restartApp(): void {
    // Cached data may be the cause. Offline, it is the only copy.
    if (isOnline()) queryClient.removeQueries();
    onRestart();
  }

  function signOutAndRestartApp(): void {
    signOut();
    onRestart();
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t('crash.restart')} onPress={restartApp} />
          {isSignedIn && <Button variant="text" label={t('crash.signOut')} onPress={signOutAndRestartApp} />}
        </>
      }
    >
      <View className="grow justify-center">
        <EmptyState icon={Wrench} title={t('crash.title')} message={t('crash.message')} />
      </View>
    </Screen>
  );
}
