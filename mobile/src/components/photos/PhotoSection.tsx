import { clsx } from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { PressableScale } from '@/components/ui/PressableScale';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLoadError } from '@/hooks/useLoadError';
import { usePhotos, type PhotoSubject } from '@/hooks/usePhotos';
import { compactMaxFontScale } from '@/theme/tokens';

import { AddPhotoSheet } from './AddPhotoSheet';
import { PhotoCarousel } from './PhotoCarousel';

interface PhotoSectionProps {
  subject: PhotoSubject;
  subjectName: string;
}

/** The photos of a space or department, with the tile that adds one. */
export function PhotoSection({ subject, subjectName }: PhotoSectionProps): ReactElement {
  const { t } = useTranslation();
  const query = usePhotos(subject);
  const { data: photos, isPaused } = query;
  const { error, retry } = useLoadError(query);
  const [isAdding, setIsAdding] = useState(false);

  if (!photos) {
    if (isPaused) return <Notice icon={ImageOff} message={t('photos.offline')} />;
    if (!error) return <Skeleton className="h-28 rounded-input" />;
    return (
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Notice icon={ImageOff} message={t('photos.loadFailed')} />
        </View>
        <Button size="small" variant="tinted" label={t('photos.reload')} onPress={retry} />
      </View>
    );
  }

  const hasPhotos = photos.length > 0;
  return (
    <View className="flex-row gap-2">
      {hasPhotos && <PhotoCarousel subjectName={subjectName} photos={photos} />}
      <PressableScale
        onPress={() => setIsAdding(true)}
        containerClassName={hasPhotos ? 'w-20' : 'flex-1'}
        className={clsx(
          'min-h-12 items-center justify-center gap-1.5 rounded-input border border-dashed border-outline px-1',
          !hasPhotos && 'flex-row',
        )}
      >
        <Icon icon={Camera} tone="secondary" />
        <Text
          variant="footnote"
          tone="secondary"
          maxFontSizeMultiplier={compactMaxFontScale}
          className="text-center"
        >
          {t('photos.add.action')}
        </Text>
      </PressableScale>
      {isAdding && (
        <AddPhotoSheet subject={subject} subjectName={subjectName} onClose={() => setIsAdding(false)} />
      )}
    </View>
  );
}
