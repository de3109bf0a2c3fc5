import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { SpaceSearchResults } from '@/components/space/SpaceSearchResults';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { useIsOnline } from '@/hooks/useIsOnline';

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  return (
    <Screen header={<ScreenHeader title={t('space.search.title')} />}>
      <SearchField autoFocus label={t('space.search.label')} value={text} onChangeText={setText} />
      {!isOnline && <Notice message={t('space.search.offline')} />}
      <SpaceSearchResults text={text.trim()} />
    </Screen>
  );
}
