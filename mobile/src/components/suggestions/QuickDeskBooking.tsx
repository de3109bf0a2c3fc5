import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { useBookingTextContext } from '@/hooks/useBookingTextContext';
import { getLaterInstant, getLocalDate, getLocalTime, toInstant } from '@/lib/buildingTime';
import { createDeskRequest, formatDeskReason, getWholeDayRange } from '@/lib/suggestions';
import { getProposedDate, listWorkingDays } from '@/lib/workingDays';
import type { Schemas } from '@/types/api';

import { ArrivalChip } from './ArrivalChip';
import { QuickBookingScreen, type Proposal } from './QuickBookingScreen';
import { useArrivalTime } from './useArrivalTime';

interface QuickDeskBookingProps {
  building: Schemas['Building'];
  /** Where the colleague with `colleagueName` is today. */
  nearSpaceId?: string;
  colleagueName?: string;
}

export function QuickDeskBooking({
  building,
  nearSpaceId,
  colleagueName,
}: QuickDeskBookingProps): ReactElement {
  const { timezone } = building;
  const { t, formatter, now } = useBookingTextContext(building);
  const today = getLocalDate(now, timezone);
  const [chosenDate, setChosenDate] = useState(nearSpaceId ? today : getProposedDate(now, timezone));
  const [arrivalTime, setArrivalTime] = useArrivalTime();
  const date = chosenDate < today ? today : chosenDate;
  const range = getWholeDayRange(date, timezone);
  const arrivalAt = getLaterInstant(toInstant(date, arrivalTime, timezone), now);

  function formatReason(suggestion: Schemas['Suggestion']): string {
    if (!nearSpaceId) return formatDeskReason(suggestion, t);
    if (suggestion.reason !== 'nearby') return t('suggestions.reason.nearest');
    return t('suggestions.reason.near', { name: date === today ? colleagueName : suggestion.nearSpaceName });
  }

  function createProposal(suggestion: Schemas['Suggestion']): Proposal {
    return {
      period: { space: suggestion.space, ...range, arrivalAt },
      request: createDeskRequest(suggestion.space, date, arrivalTime),
      reason: formatReason(suggestion),
    };
  }

  return (
    <QuickBookingScreen
      title={t(nearSpaceId ? 'suggestions.desk.bookNearby' : 'dashboard.bookDesk')}
      criteria={{ buildingId: building.id, type: 'desk', ...range, nearSpaceId }}
      createProposal={createProposal}
    >
      <ChipRow>
        {[...new Set([today, ...listWorkingDays(today)])].map((option) => (
          <Chip
            key={option}
            label={formatter.formatDay(option, now, { weekday: 'short', day: 'numeric' })}
            isSelected={option === date}
            onPress={() => setChosenDate(option)}
          />
        ))}
      </ChipRow>
      <ChipRow isWrapping>
        <DateField
          variant="chip"
          icon={Calendar}
          label={t('time.date')}
          timeZone={timezone}
          value={date}
          onChange={setChosenDate}
        />
        <ArrivalChip value={getLocalTime(arrivalAt, timezone)} onChange={setArrivalTime} />
      </ChipRow>
    </QuickBookingScreen>
  );
}
