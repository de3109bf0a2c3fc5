import { clsx } from 'clsx';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { useIsManager } from '@/hooks/useMe';
import { useSetPhotoHidden } from '@/hooks/usePhotos';
import type { Schemas } from '@/types/api';

import { DeletePhotoSheet } from './DeletePhotoSheet';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

type Photo = Schemas['Photo'];

interface PhotoCarouselProps {
  subjectName: string;
  photos: Photo[];
}

export function PhotoCarousel({ subjectName, photos }: PhotoCarouselProps): ReactElement {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const setHidden = useSetPhotoHidden();
  const [viewedIndex, setViewedIndex] = useState<number>();
  const [photoToDelete, setPhotoToDelete] = useState<Photo>();
  const [onlyPhoto] = photos.length === 1 ? photos : [];
  const closeViewer = (): void => setViewedIndex(undefined);

  function renderThumbnail(photo: Photo, index: number): ReactElement {
    return (
      <PressableScale
        aria-label={t('photos.label', { name: subjectName, number: index + 1, total: photos.length })}
        onPress={() => setViewedIndex(index)}
        containerClassName={clsx('h-28', !onlyPhoto && 'w-[152px]')}
        className="overflow-hidden rounded-input bg-input"
      >
        <PhotoImage key={photo.id} photo={photo} />
      </PressableScale>
    );
  }

  // Each action closes the viewer, which would cover the confirmation and the toast.
  function renderActions(photo: Photo): ReactElement {
    return (
      <>
        {isManager && (
          <IconButton
            variant="overlay"
            icon={EyeOff}
            label={t('photos.hide.named', { name: subjectName })}
            onPress={() => {
              closeViewer();
              setHidden.mutate({ photoId: photo.id, hidden: true });
            }}
          />
        )}
        {photo.isOwnPhoto && (
          <IconButton
            variant="overlay"
            icon={Trash}
            label={t('photos.delete.label')}
            onPress={() => {
              closeViewer();
              setPhotoToDelete(photo);
            }}
          />
        )}
      </>
    );
  }

  return (
    <View className="flex-1 overflow-hidden rounded-input">
      {onlyPhoto ? (
        renderThumbnail(onlyPhoto, 0)
      ) : (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={photos}
          keyExtractor={({ id }) => id}
          initialNumToRender={3}
          windowSize={3}
          contentContainerStyle={{ gap: 8 }}
          renderItem={({ item, index }) => renderThumbnail(item, index)}
        />
      )}
      {viewedIndex !== undefined && (
        <PhotoViewer
          subjectName={subjectName}
          photos={photos}
          initialIndex={viewedIndex}
          renderActions={renderActions}
          onClose={closeViewer}
        />
      )}
      {photoToDelete && (
        <DeletePhotoSheet photo={photoToDelete} onClose={() => setPhotoToDelete(undefined)} />
      )}
    </View>
  );
}
