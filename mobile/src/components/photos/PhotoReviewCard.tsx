import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useSetPhotoHidden } from '@/hooks/usePhotos';
import { useDeviceTimeZone, useTimeFormatter } from '@/hooks/useTimeFormatter';
import { getLocalDate } from '@/lib/buildingTime';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/types/api';

import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

export function PhotoReviewCard({ recentPhoto }: { recentPhoto: Schemas['RecentPhoto'] }): ReactElement {
  const { photo, subjectName: name, floorName, buildingName, uploaderName } = recentPhoto;
  const { t } = useTranslation();
  const now = useNow();
  const timeZone = useDeviceTimeZone();
  const { formatDay } = useTimeFormatter(timeZone);
  const { mutate, isPending } = useSetPhotoHidden();
  const [isViewing, setIsViewing] = useState(false);
  const action = photo.hidden ? 'unhide' : 'hide';

  return (
    <Card className="gap-2 p-2">
      <PressableScale
        aria-label={t('photos.review.view', { name })}
        onPress={() => setIsViewing(true)}
        className="h-44 overflow-hidden rounded-input bg-input"
      >
        <PhotoImage photo={photo} />
      </PressableScale>
      <View className="flex-row flex-wrap items-center gap-2 px-1.5 pb-1">
        <View className="grow basis-40">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="label" numberOfLines={2} className="shrink">
              {name}
            </Text>
            {photo.hidden && <Badge tone="booked" label={t('photos.review.hidden')} />}
          </View>
          <Text variant="caption">{joinDetails(buildingName, floorName)}</Text>
          <Text variant="caption">
            {joinDetails(uploaderName, formatDay(getLocalDate(photo.createdAt, timeZone), now))}
          </Text>
        </View>
        <Button
          size="small"
          variant={photo.hidden ? 'tinted' : 'neutral'}
          icon={photo.hidden ? Eye : EyeOff}
          label={t(`photos.${action}.action`)}
          accessibilityLabel={t(`photos.${action}.named`, { name })}
          isLoading={isPending}
          onPress={() => mutate({ photoId: photo.id, hidden: !photo.hidden })}
        />
      </View>
      {isViewing && <PhotoViewer subjectName={name} photos={[photo]} onClose={() => setIsViewing(false)} />}
    </Card>
  );
}
