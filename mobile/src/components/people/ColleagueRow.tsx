import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showSpaceOnMap } from '@/components/map/mapNavigation';
import { openNearbyDeskBooking } from '@/components/suggestions/suggestionNavigation';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentBuilding } from '@/hooks/useCurrentBuilding';
import { useLicences } from '@/hooks/useMe';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/types/api';

interface LocatedColleagueRowProps {
  name: string;
  location: Schemas['ColleagueLocation'];
}

function LocatedColleagueRow({ name, location }: LocatedColleagueRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatZone } = useTimeFormatter(location.timezone);
  const { spaceId, floorId, buildingId, arrivesAt, endedAt } = location;
  const { canBookDesks } = useLicences();
  const shownTime = arrivesAt ?? endedAt;
  const isInOtherBuilding = useCurrentBuilding()?.id !== buildingId;

  function showLocationOnMap(): void {
    Keyboard.dismiss();
    showSpaceOnMap({ id: spaceId, floorId, buildingId });
  }

  function bookDeskNearby(): void {
    Keyboard.dismiss();
    openNearbyDeskBooking(name, location);
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(
        location.spaceName,
        location.floorName,
        isInOtherBuilding && location.buildingName,
        arrivesAt && t('space.from', { time: formatTime(arrivesAt) }),
        endedAt && t('people.leftAt', { time: formatTime(endedAt) }),
        shownTime && formatZone(shownTime),
      )}
      trailing={
        <Button
          variant="tinted"
          size="small"
          label={t('common.showOnMap')}
          accessibilityLabel={t('people.showOnMap', { name })}
          onPress={showLocationOnMap}
        />
      }
      footer={
        canBookDesks &&
        !endedAt && (
          <Button
            variant="text"
            className="-mb-2 -ml-3.5 -mt-2.5 shrink"
            size="small"
            label={t('suggestions.desk.bookNearby')}
            accessibilityLabel={`${t('suggestions.desk.bookNearby')}: ${name}`}
            onPress={bookDeskNearby}
          />
        )
      }
    />
  );
}

export function ColleagueRow({ colleague }: { colleague: Schemas['Colleague'] }): ReactElement {
  const { t } = useTranslation();
  const { displayName, location } = colleague;
  if (location) return <LocatedColleagueRow name={displayName} location={location} />;
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={t('people.locationHidden')}
      trailing={<Icon icon={EyeOff} tone="secondary" size={18} />}
    />
  );
}
