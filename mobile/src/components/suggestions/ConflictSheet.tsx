import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { useTextContext } from '@/hooks/useTextContext';
import { canCheckInAtOnce, getRequestPeriod, type BookingDraft } from '@/lib/bookingRequest';
import { moveDraftToSpace, moveDraftToTime } from '@/lib/suggestions';

import { NearbySpaces } from './NearbySpaces';
import { RoomAlternatives } from './RoomAlternatives';

interface ConflictSheetProps {
  isOpen: boolean;
  onClose: () => void;
  draft: BookingDraft;
  /** Books `draft` at another time or in another space. */
  onSubmit: (draft: BookingDraft, options: { checkIn: boolean }) => void;
  onEditTime: () => void;
}

export function ConflictSheet({
  draft,
  onSubmit,
  onEditTime,
  ...sheetProps
}: ConflictSheetProps): ReactElement {
  const { t, formatter, now } = useTextContext(draft.space.timezone);
  const period = getRequestPeriod(draft.space, draft.request);
  const isRoom = draft.space.type === 'room';

  function submitDraft(changedDraft: BookingDraft): void {
    const changedPeriod = getRequestPeriod(changedDraft.space, changedDraft.request);
    onSubmit(changedDraft, { checkIn: canCheckInAtOnce(changedPeriod, now) });
  }

  const nearbySection = (
    <View>
      <SectionHeader
        title={
          isRoom
            ? t('suggestions.conflict.nearbyAt', { time: formatter.formatTime(period.start) })
            : t('suggestions.conflict.nearby')
        }
      />
      <NearbySpaces
        period={period}
        actionLabel={t('suggestions.book')}
        onSelect={(space) => submitDraft(moveDraftToSpace(draft, space))}
      />
    </View>
  );

  return (
    <Sheet
      {...sheetProps}
      leading={<IconTile icon={CalendarX} tone="booked" />}
      title={t('errors.booking_conflict')}
      subtitle={isRoom ? t('suggestions.conflict.message') : undefined}
    >
      {isRoom ? (
        <RoomAlternatives
          period={period}
          onBook={(time) => submitDraft(moveDraftToTime(draft, time))}
          onEditTime={onEditTime}
        >
          {nearbySection}
        </RoomAlternatives>
      ) : (
        <>
          {nearbySection}
          <Button label={t('suggestions.conflict.otherTime')} variant="secondary" onPress={onEditTime} />
        </>
      )}
    </Sheet>
  );
}
