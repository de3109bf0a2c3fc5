import { Redirect } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useServerUrl } from '@/hooks/useServerConfig';

interface PasswordScreenProps {
  icon: LucideIcon;
  title: string;
  children: (serverUrl: string) => ReactNode;
}

/** The frame of a step in setting a password with a code. */
export function PasswordScreen({ icon, title, children }: PasswordScreenProps): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();
  if (!serverUrl) return <Redirect href="/sign-in" />;

  return (
    <Screen header={<ScreenHeader title={t('password.title')} />}>
      <View className="flex-row items-center gap-3 pt-4">
        <IconTile icon={icon} tone="primary" />
        <Text variant="heading" role="heading" className="flex-1">
          {title}
        </Text>
      </View>
      {children(serverUrl)}
    </Screen>
  );
}
