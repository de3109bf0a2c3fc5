import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { signOut } from '@/hooks/useAuth';

interface AccountLockScreenProps {
  /** The query that "Check again" repeats. */
  query: UseQueryResult;
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Says why a signed-in user cannot enter the app. */
export function AccountLockScreen({ query, ...content }: AccountLockScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <>
          <Button
            label={t('auth.checkAgain')}
            isLoading={query.isFetching}
            onPress={() => void query.refetch()}
          />
          <Button variant="text" label={t('auth.signOut')} onPress={signOut} />
        </>
      }
    >
      <View className="grow justify-center">
        <EmptyState {...content} />
      </View>
    </Screen>
  );
}
