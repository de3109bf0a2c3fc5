import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import type { PhotoSource, PickedPhoto, PickFailure } from '@/services/device/photoPicker';

export function PhotoSourceList({ onPick }: { onPick: (photo: PickedPhoto) => void }): ReactElement {
  const { t } = useTranslation();
  const { photoPicker } = useDeviceServices();
  const [status, setStatus] = useState<'picking' | PickFailure>();

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setStatus('picking');
    const result = await photoPicker.pickPhoto(source);
    if ('photo' in result) onPick(result.photo);
    else setStatus(result.failure);
  }

  if (status === 'picking') {
    return (
      <View accessible role="progressbar" aria-label={t('photos.add.preparing')}>
        <Skeleton className="h-32 rounded-card" />
      </View>
    );
  }
  return (
    <>
      <ListGroup>
        <ListRow icon={Camera} title={t('photos.add.camera')} onPress={() => void pickPhoto('camera')} />
        <ListRow icon={Images} title={t('photos.add.gallery')} onPress={() => void pickPhoto('gallery')} />
      </ListGroup>
      {status === 'failed' && <Notice tone="booked" message={t('photos.add.pickFailed')} />}
      {status === 'permissionDenied' && (
        <>
          <Notice tone="occupied" message={t('photos.add.permissionDenied')} />
          <Button
            variant="secondary"
            label={t('scan.openSettings')}
            onPress={() => void Linking.openSettings()}
          />
        </>
      )}
    </>
  );
}
