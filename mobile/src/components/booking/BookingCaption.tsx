import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useTextContext } from '@/hooks/useTextContext';
import type { BookingPeriod } from '@/lib/bookingRequest';
import { formatPeriod } from '@/lib/bookingText';
import { getLocalDate } from '@/lib/buildingTime';
import { joinDetails } from '@/lib/text';

/** "Fjord · Today 10:00–11:00": names the booking that a screen adds to. */
export function BookingCaption({ period }: { period: BookingPeriod }): ReactElement {
  const { space, start } = period;
  const textContext = useTextContext(space.timezone);
  const { formatter, now } = textContext;
  const day = formatter.formatDay(getLocalDate(start, space.timezone), now);
  return (
    <Text variant="caption">
      {joinDetails(space.name, `${day} ${formatPeriod(period, textContext)}`, formatter.formatZone(start))}
    </Text>
  );
}
