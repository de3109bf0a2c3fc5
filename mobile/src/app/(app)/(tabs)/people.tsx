import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { TopBar } from '@/components/navigation/TopBar';
import { ColleagueSearch } from '@/components/people/ColleagueSearch';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { InviteVisitorButton } from '@/components/visitors/InviteVisitorButton';
import { VisitorList } from '@/components/visitors/VisitorList';

export default function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const isVisitorsSegment = useLocalSearchParams<{ segment?: string }>().segment === 'visitors';
  return (
    <Screen header={<TopBar />} isScrollable={false}>
      <View className="gap-2 px-5 pb-3">
        <View className="min-h-9 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="title" role="heading">
            {t('navigation.tabs.people')}
          </Text>
          {isVisitorsSegment && <InviteVisitorButton />}
        </View>
        <SegmentedControl
          options={[
            { value: 'colleagues', label: t('people.colleagues') },
            { value: 'visitors', label: t('visitors.title') },
          ]}
          value={isVisitorsSegment ? 'visitors' : 'colleagues'}
          onChange={(segment) => router.setParams({ segment })}
        />
      </View>
      {isVisitorsSegment ? <VisitorList /> : <ColleagueSearch />}
    </Screen>
  );
}
