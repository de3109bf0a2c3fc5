import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { TopBar } from '@/components/navigation/TopBar';
import { ColleagueSearch } from '@/components/people/ColleagueSearch';
import { Text } from '@/components/ui/Text';

export default function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar />} isScrollable={false}>
      <View className="gap-3 px-5 pb-3">
        <Text variant="title" role="heading">
          {t('navigation.tabs.people')}
        </Text>
      </View>
      <ColleagueSearch />
    </Screen>
  );
}
