import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTextContext } from '@/hooks/useTextContext';
import type { BookingPeriod } from '@/lib/bookingRequest';
import { formatPeriod, formatPeriodDetails } from '@/lib/bookingText';
import { formatSpaceDetails } from '@/lib/suggestions';

/** The booking that the main button makes, with the `reason` why its space was suggested. */
export function ProposalCard({ period, reason }: { period: BookingPeriod; reason: string }): ReactElement {
  const { space } = period;
  const textContext = useTextContext(space.timezone);
  useAnnouncement(`${space.name}, ${reason}`);
  return (
    <ListGroup>
      <View className="flex-row items-center gap-3.5 p-3.5">
        <IconTile icon={spaceTypeIcons[space.type]} shape="largeCircle" />
        <View className="flex-1 items-start">
          <Text variant="title" role="heading" numberOfLines={2}>
            {space.name}
          </Text>
          <Text variant="caption" className="mb-1.5">
            {formatSpaceDetails(space, textContext.t)}
          </Text>
          <Badge label={reason} tone="free" />
        </View>
      </View>
      <ListRow
        icon={Clock}
        title={formatPeriod(period, textContext)}
        subtitle={formatPeriodDetails(period, textContext)}
      />
    </ListGroup>
  );
}
