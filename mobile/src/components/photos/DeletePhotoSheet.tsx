import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeletePhoto } from '@/hooks/usePhotos';
import type { Schemas } from '@/types/api';

import { PhotoImage } from './PhotoImage';

interface DeletePhotoSheetProps {
  photo: Schemas['Photo'];
  onClose: () => void;
}

export function DeletePhotoSheet({ photo, onClose }: DeletePhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useDeletePhoto(photo.id);
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      isDestructive
      title={t('photos.delete.title')}
      message={t('photos.delete.message')}
      confirmLabel={t('photos.delete.confirm')}
      isLoading={isPending}
      onConfirm={() => mutate(undefined, { onSuccess: onClose })}
    >
      <View className="h-44 overflow-hidden rounded-input bg-input">
        <PhotoImage photo={photo} />
      </View>
    </ConfirmSheet>
  );
}
