import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

export function PhotoReviewRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Images}
      title={t('photos.review.title')}
      subtitle={t('photos.review.summary')}
      onPress={() => router.push('/photos')}
    />
  );
}
