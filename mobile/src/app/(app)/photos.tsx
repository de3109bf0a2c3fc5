import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { PhotoReviewList } from '@/components/photos/PhotoReviewList';
import { useIsManager } from '@/hooks/useMe';

export default function PhotosScreen(): ReactElement {
  const { t } = useTranslation();
  if (!useIsManager()) return <Redirect href="/" />;
  return (
    <Screen header={<ScreenHeader title={t('photos.review.title')} />} isScrollable={false}>
      <PhotoReviewList />
    </Screen>
  );
}
