import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useUploadPhoto, type PhotoSubject } from '@/hooks/usePhotos';
import { getErrorMessage } from '@/lib/errorMessage';
import type { PickedPhoto } from '@/services/device/photoPicker';

interface PhotoUploadFormProps {
  subject: PhotoSubject;
  photo: PickedPhoto;
  onUploaded: () => void;
  onDiscard: () => void;
}

export function PhotoUploadForm({
  subject,
  photo,
  onUploaded,
  onDiscard,
}: PhotoUploadFormProps): ReactElement {
  const { t } = useTranslation();
  // An error shows a toast as well, because the upload continues after the sheet is closed.
  const { mutate, isPending, error } = useUploadPhoto(subject);
  const idleLabel = t(error ? 'photos.add.retry' : 'photos.add.upload');
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('photos.add.preview')}
        className="aspect-[3/2] overflow-hidden rounded-card bg-input"
      >
        <Image
          source={photo.uri}
          alt=""
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </View>
      {error && (
        <Notice tone="booked" message={t('photos.add.uploadFailed', { reason: getErrorMessage(error, t) })} />
      )}
      <Button
        label={isPending ? t('photos.add.uploading') : idleLabel}
        isLoading={isPending}
        onPress={() => mutate(photo, { onSuccess: onUploaded })}
      />
      <Button variant="secondary" label={t('photos.add.discard')} disabled={isPending} onPress={onDiscard} />
    </>
  );
}
