import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';

import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { useBookings } from '@/hooks/useBookings';
import { useTextContext } from '@/hooks/useTextContext';
import { getWholeDayRange } from '@/lib/bookingRequest';
import { getLaterInstant, getLocalDate, getLocalTime, toInstant } from '@/lib/buildingTime';
import { createDeskRequest, listDeskBookings, proposeDeskDate } from '@/lib/deskBooking';
import { formatDeskReason } from '@/lib/suggestions';
import { listWorkingDays } from '@/lib/workingDays';
import type { Schemas } from '@/types/api';

import { ArrivalChip } from './ArrivalChip';
import { DayChips } from './DayChips';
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
  const { t, formatter, now } = useTextContext(timezone);
  const today = getLocalDate(now, timezone);
  const { data: bookings = [] } = useBookings();
  const [chosenDate, setChosenDate] = useState(() =>
    nearSpaceId ? today : proposeDeskDate(bookings, now, timezone),
  );
  const [arrivalTime, setArrivalTime] = useArrivalTime();
  const date = chosenDate < today ? today : chosenDate;
  const range = getWholeDayRange(date, timezone);
  const arrivalAt = getLaterInstant(toInstant(date, arrivalTime, timezone), now);

  function formatReason(suggestion: Schemas['Suggestion']): string {
    const { reason, nearSpaceName } = suggestion;
    if (reason !== 'nearby')
      return nearSpaceId ? t('suggestions.reason.nearest') : formatDeskReason(suggestion, t);
    if (colleagueName && date === today) return t('suggestions.reason.near', { name: colleagueName });
    const isNearOwnDesk = listDeskBookings(bookings, date, now).some(
      ({ space }) => space.name === nearSpaceName,
    );
    return nearSpaceId || isNearOwnDesk
      ? t('suggestions.reason.near', { name: nearSpaceName })
      : formatDeskReason(suggestion, t);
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
      <DayChips
        dates={[...new Set([today, ...listWorkingDays(today)])]}
        value={date}
        formatDate={(option) => formatter.formatDay(option, now, { weekday: 'short', day: 'numeric' })}
        onChange={setChosenDate}
      />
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
