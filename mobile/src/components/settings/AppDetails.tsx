import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatServerUrl } from '@/lib/serverUrl';
import { useSessionStore } from '@/stores/sessionStore';

/** What a help desk asks for. */
export function AppDetails(): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useSessionStore((state) => state.session?.serverUrl ?? '');
  return (
    <View className="py-1">
      <Text variant="caption" selectable className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
      <Text variant="caption" selectable className="text-center">
        {t('settings.server', { address: formatServerUrl(serverUrl) })}
      </Text>
    </View>
  );
}
