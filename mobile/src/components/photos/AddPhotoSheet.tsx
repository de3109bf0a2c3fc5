import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import type { PhotoSubject } from '@/hooks/usePhotos';
import type { PickedPhoto } from '@/services/device/photoPicker';

import { PhotoSourceList } from './PhotoSourceList';
import { PhotoUploadForm } from './PhotoUploadForm';

interface AddPhotoSheetProps {
  subject: PhotoSubject;
  subjectName: string;
  onClose: () => void;
}

export function AddPhotoSheet({ subject, subjectName, onClose }: AddPhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const [photo, setPhoto] = useState<PickedPhoto>();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('photos.add.title', { name: subjectName })}
      subtitle={t('photos.add.message')}
    >
      {photo ? (
        <PhotoUploadForm
          subject={subject}
          photo={photo}
          onUploaded={onClose}
          onDiscard={() => setPhoto(undefined)}
        />
      ) : (
        <PhotoSourceList onPick={setPhoto} />
      )}
    </Sheet>
  );
}
