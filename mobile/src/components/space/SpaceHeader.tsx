import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FavouriteButton } from '@/components/suggestions/FavouriteButton';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { SpaceState } from '@/lib/spaceStatus';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/types/api';

import { statusStyles } from './statusStyles';
import { useStatusFormatter } from './useStatusFormatter';

interface SpaceHeaderProps {
  space: Schemas['SpaceSummary'];
  state: SpaceState;
}

export function SpaceHeader({ space, state }: SpaceHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatStatus } = useStatusFormatter(space.timezone);
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="title" role="heading" className="shrink">
            {space.name}
          </Text>
          {state.status !== 'unknown' && (
            <Badge label={formatStatus(state)} tone={statusStyles[state.status].tone} />
          )}
        </View>
        <Text variant="caption">
          {joinDetails(
            t(`space.types.${space.type}`),
            space.floorName,
            space.departmentName,
            space.type === 'room' && t('space.seats', { count: space.capacity }),
          )}
        </Text>
      </View>
      <View className="-mt-1.5">
        <FavouriteButton spaceId={space.id} />
      </View>
    </View>
  );
}
