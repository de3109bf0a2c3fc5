import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useContentBottomInset } from '@/components/navigation/useContentBottomInset';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { refetchColleagues } from '@/hooks/useColleagues';

import { ColleagueResults } from './ColleagueResults';
import { ShareLocationInvitation } from './ShareLocationInvitation';

export function ColleagueSearch(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const refreshControl = useRefreshControl(refetchColleagues);
  const bottomInset = useContentBottomInset();
  const searchText = text.trim();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    >
      <View className="gap-3 px-5">
        <SearchField label={t('people.searchLabel')} value={text} onChangeText={setText} />
        {searchText === '' ? (
          <>
            <ShareLocationInvitation />
            <EmptyState icon={Users} title={t('people.promptTitle')} message={t('people.promptMessage')} />
          </>
        ) : (
          <ColleagueResults text={searchText} />
        )}
      </View>
    </ScrollView>
  );
}
