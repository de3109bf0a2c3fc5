import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';

import { BuildingSwitcher } from './BuildingSwitcher';

export function TopBar(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 py-1 pl-5 pr-[18px]">
      <View className="flex-1">
        <BuildingSwitcher />
      </View>
      <IconButton icon={Search} label={t('navigation.searchSpaces')} onPress={() => router.push('/search')} />
    </View>
  );
}
