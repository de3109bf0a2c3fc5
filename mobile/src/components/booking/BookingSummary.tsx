import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useTextContext } from '@/hooks/useTextContext';
import type { BookingPeriod } from '@/lib/bookingRequest';
import { formatPeriod, formatPeriodDetails } from '@/lib/bookingText';
import { joinDetails } from '@/lib/text';

interface BookingSummaryProps {
  period: BookingPeriod;
  onPressTime?: () => void;
  onPressSpace?: () => void;
}

export function BookingSummary({ period, onPressTime, onPressSpace }: BookingSummaryProps): ReactElement {
  const { space } = period;
  const textContext = useTextContext(space.timezone);
  return (
    <ListGroup>
      <ListRow
        icon={Clock}
        title={formatPeriod(period, textContext)}
        subtitle={formatPeriodDetails(period, textContext)}
        onPress={onPressTime}
      />
      <ListRow
        icon={MapPin}
        title={space.name}
        subtitle={joinDetails(space.buildingName, space.floorName, space.departmentName)}
        onPress={onPressSpace}
      />
    </ListGroup>
  );
}
