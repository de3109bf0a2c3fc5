import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openBookingDetail } from '@/components/booking/bookingNavigation';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';
import { useTextContext } from '@/hooks/useTextContext';
import { getLocalDate } from '@/lib/buildingTime';
import { joinDetails } from '@/lib/text';
import { isRoomReleased } from '@/lib/visitorStatus';
import { formatVisitTime } from '@/lib/visitorText';
import type { Schemas } from '@/types/api';

import { VisitorStatusBadge } from './VisitorStatusBadge';

export function VisitorDetail({ visitor }: { visitor: Schemas['Visitor'] }): ReactElement {
  const textContext = useTextContext(visitor.timezone);
  const { t, formatter, now } = textContext;
  const isHost = useMe().data?.id === visitor.hostId;
  const { bookingId, expectedAt, email, invitationStatus } = visitor;
  const mailKind = visitor.status === 'cancelled' ? 'cancellation' : 'invitation';

  return (
    <>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="title" role="heading" className="shrink">
            {visitor.name}
          </Text>
          <VisitorStatusBadge status={visitor.status} />
        </View>
        {visitor.company ? <Text tone="secondary">{visitor.company}</Text> : null}
      </View>
      {isRoomReleased(visitor) && (
        <Notice tone="occupied" message={t('visitors.detail.roomReleased', { room: visitor.roomName })} />
      )}
      <ListGroup>
        <ListRow
          icon={Clock}
          title={formatVisitTime(visitor, textContext)}
          subtitle={joinDetails(
            formatter.formatDay(getLocalDate(expectedAt, visitor.timezone), now),
            visitor.arrivedAt && t('visitors.detail.expectedAt', { time: formatter.formatTime(expectedAt) }),
            formatter.formatZone(expectedAt),
          )}
        />
        <ListRow
          icon={bookingId ? DoorOpen : MapPin}
          title={visitor.roomName ?? visitor.buildingName}
          subtitle={bookingId ? visitor.buildingName : t('visitors.detail.noRoom')}
          onPress={isHost && bookingId ? () => openBookingDetail(bookingId) : undefined}
        />
        <ListRow icon={UserRound} title={visitor.hostName} subtitle={t('visitors.detail.host')} />
        {email && invitationStatus ? (
          <ListRow
            icon={Mail}
            title={email}
            subtitle={t(`visitors.mail.${mailKind}.${invitationStatus}`)}
            subtitleTone={invitationStatus === 'failed' ? 'booked' : undefined}
          />
        ) : null}
      </ListGroup>
    </>
  );
}
