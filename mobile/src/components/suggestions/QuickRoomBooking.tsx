import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EquipmentChips } from '@/components/space/EquipmentChips';
import { ChipRow } from '@/components/ui/ChipRow';
import { OptionChip } from '@/components/ui/OptionChip';
import { useBuildingSpaces } from '@/hooks/useFloors';
import { useNow } from '@/hooks/useNow';
import { getRequestTimes } from '@/lib/bookingRequest';
import { addMinutes, getLaterInstant } from '@/lib/buildingTime';
import { capacityOptions, listEquipment } from '@/lib/spaceFilters';
import type { Schemas } from '@/types/api';

import { defaultDurationMinutes, DurationChips } from './DurationChips';
import { QuickBookingScreen, type Proposal } from './QuickBookingScreen';
import { StartChips } from './StartChips';

export function QuickRoomBooking({ building }: { building: Schemas['Building'] }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const rooms = useBuildingSpaces(building).filter(({ type, bookable }) => type === 'room' && bookable);
  const [chosenStart, setChosenStart] = useState(now);
  const [durationMinutes, setDurationMinutes] = useState(defaultDurationMinutes);
  const [capacity, setCapacity] = useState(1);
  const [equipment, setEquipment] = useState<string[]>([]);
  const start = getLaterInstant(chosenStart, now);
  const range = { start, end: addMinutes(start, durationMinutes) };

  function formatReason({ reason, nearSpaceName }: Schemas['Suggestion']): string {
    if (reason === 'nearby') return t('suggestions.reason.near', { name: nearSpaceName });
    if (reason === 'favourite') return t('suggestions.favourite.label');
    return t(reason === 'otherTime' ? 'suggestions.reason.freeLater' : 'space.status.free');
  }

  function createProposal(suggestion: Schemas['Suggestion']): Proposal {
    const { space, reason } = suggestion;
    // The device's "now" decides about checking in, and the server's may be a minute ahead.
    const period = reason === 'otherTime' ? suggestion : { space, ...range };
    return {
      period,
      request: { spaceId: space.id, ...getRequestTimes(period) },
      reason: formatReason(suggestion),
    };
  }

  return (
    <QuickBookingScreen
      title={t('dashboard.bookRoom')}
      criteria={{ buildingId: building.id, type: 'room', ...range, capacity, equipment }}
      createProposal={createProposal}
    >
      <StartChips value={start} timeZone={building.timezone} onChange={setChosenStart} />
      <DurationChips value={durationMinutes} onChange={setDurationMinutes} />
      <ChipRow>
        <OptionChip
          title={t('suggestions.room.people')}
          icon={Users}
          isSelected={capacity > 1}
          options={capacityOptions.map((count) => ({
            value: count,
            label: t('suggestions.room.peopleCount', { count }),
          }))}
          value={capacity}
          onSelect={setCapacity}
        />
        <EquipmentChips options={listEquipment(rooms)} value={equipment} onChange={setEquipment} />
      </ChipRow>
    </QuickBookingScreen>
  );
}
