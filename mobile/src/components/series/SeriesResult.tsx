import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { navigateToDashboard } from '@/components/booking/bookingNavigation';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTextContext } from '@/hooks/useTextContext';
import { formatCheckInHint, formatPeriod } from '@/lib/bookingText';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/types/api';

import { SeriesRow } from './SeriesRow';

type SeriesItem = Schemas['SeriesItem'];

interface SeriesResultProps {
  title: string;
  timeZone: string;
  items: SeriesItem[];
}

const outcomeTones = {
  booked: 'free',
  cancelled: 'neutral',
  notBooked: 'booked',
  notCancelled: 'booked',
} as const;
const outcomes = ['booked', 'cancelled', 'notBooked', 'notCancelled'] as const;

function getOutcome({ booking, code }: SeriesItem): (typeof outcomes)[number] {
  if (code) return booking ? 'notCancelled' : 'notBooked';
  return booking?.status === 'cancelled' ? 'cancelled' : 'booked';
}

/** Reports every date of a saved series or week plan, the refused ones first. */
export function SeriesResult({ title, timeZone, items }: SeriesResultProps): ReactElement {
  const textContext = useTextContext(timeZone);
  const { t } = textContext;
  const refusals = items.filter(({ code }) => code);
  const summary = joinDetails(
    ...outcomes.map((outcome) => {
      const count = items.filter((item) => getOutcome(item) === outcome).length;
      return count > 0 && t(`series.summary.${outcome}`, { count });
    }),
  );
  useAnnouncement(summary);

  function formatBooking(booking: Schemas['Booking']): string {
    const { space } = booking;
    const formatTime = space.type === 'room' ? formatPeriod : formatCheckInHint;
    return joinDetails(space.name, formatTime(booking, textContext));
  }

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigateToDashboard} />}
      footer={<Button label={t('common.done')} onPress={navigateToDashboard} />}
    >
      <View className="items-center gap-3 py-3">
        <IconTile
          shape="largeCircle"
          icon={refusals.length > 0 ? CalendarX : CalendarCheck}
          tone={refusals.length > 0 ? 'occupied' : 'free'}
        />
        <Text variant="heading" role="heading" className="text-center">
          {summary}
        </Text>
      </View>
      <ListGroup>
        {[...refusals, ...items.filter(({ code }) => !code)].map((item) => (
          <SeriesRow
            key={item.booking?.id ?? item.date}
            item={item}
            subtitle={item.booking && formatBooking(item.booking)}
            badge={{ label: t(`series.outcome.${getOutcome(item)}`), tone: outcomeTones[getOutcome(item)] }}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
