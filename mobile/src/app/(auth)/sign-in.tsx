import { clsx } from 'clsx';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ServerForm } from '@/components/auth/ServerForm';
import { SignInForm } from '@/components/auth/SignInForm';
import { Screen } from '@/components/navigation/Screen';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Logo } from '@/components/ui/Logo';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIsSmallScreen } from '@/components/ui/useIsSmallScreen';
import { useServerUrl } from '@/hooks/useServerConfig';
import { formatServerUrl } from '@/lib/serverUrl';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
  const isSmallScreen = useIsSmallScreen();
  const address = formatServerUrl(serverUrl ?? '');

  return (
    <Screen>
      <View className="max-h-20 grow" />
      <View className={clsx('items-center', !isSmallScreen && 'pb-3')}>
        <Logo />
        {!isSmallScreen && <Text tone="secondary">{t('auth.tagline')}</Text>}
      </View>
      <Card className="gap-3 p-5">{serverUrl ? <SignInForm serverUrl={serverUrl} /> : <ServerForm />}</Card>
      {serverUrl ? (
        <View className="items-center pt-1">
          <Chip
            icon={Server}
            label={address}
            accessibilityLabel={t('auth.changeServer', { address })}
            hasChevron
            onPress={() => setIsServerSheetOpen(true)}
          />
        </View>
      ) : null}
      <Sheet
        isOpen={isServerSheetOpen}
        onClose={() => setIsServerSheetOpen(false)}
        title={t('auth.serverTitle')}
      >
        <ServerForm initialAddress={address} onConnected={() => setIsServerSheetOpen(false)} />
      </Sheet>
    </Screen>
  );
}
