import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getSession } from '@/stores/sessionStore';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button
          label={t('appStatus.goHome')}
          onPress={() => router.dismissTo(getSession() ? '/' : '/sign-in')}
        />
      }
    >
      <View className="grow justify-center">
        <EmptyState
          icon={Compass}
          title={t('appStatus.notFoundTitle')}
          message={t('appStatus.notFoundMessage')}
        />
      </View>
    </Screen>
  );
}
