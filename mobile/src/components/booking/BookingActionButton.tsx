import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import LogOut from 'lucide-react-native/icons/log-out';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { useCheckIn, useCheckOut, useExtendBooking } from '@/hooks/useBookingMutations';
import { useNow } from '@/hooks/useNow';
import { createReplacementDraft } from '@/lib/bookingRequest';
import type { BookingAction } from '@/lib/bookingStatus';
import { getCheckOutKeyPrefix } from '@/lib/bookingText';
import type { Schemas } from '@/types/api';

import { openBookingConfirmation } from './bookingNavigation';
import { RunningLateSheet } from './RunningLateSheet';

interface ActionProps extends Pick<ButtonProps, 'variant' | 'size' | 'className'> {
  booking: Schemas['Booking'];
}

function CheckInButton({ booking, ...buttonProps }: ActionProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useCheckIn();
  return (
    <Button
      {...buttonProps}
      label={t('booking.checkIn.action')}
      icon={Check}
      isLoading={isPending}
      onPress={() => mutate(booking.id)}
    />
  );
}

function RunningLateButton({ booking, ...buttonProps }: ActionProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        {...buttonProps}
        label={t('booking.runningLate.action')}
        icon={ClockAlert}
        onPress={() => setIsSheetOpen(true)}
      />
      <RunningLateSheet booking={booking} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

function ExtendButton({ booking, ...buttonProps }: ActionProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useExtendBooking();
  return (
    <Button
      {...buttonProps}
      label={t('booking.extend.action')}
      icon={Timer}
      isLoading={isPending}
      onPress={() => mutate({ bookingId: booking.id, currentEnd: booking.end })}
    />
  );
}

function CheckOutButton({ booking, ...buttonProps }: ActionProps): ReactElement {
  const keyPrefix = getCheckOutKeyPrefix(booking);
  const { t } = useTranslation();
  const { mutate, isPending } = useCheckOut(booking);
  return (
    <ConfirmButton
      {...buttonProps}
      label={t(`${keyPrefix}.action`)}
      icon={LogOut}
      sheet={{
        icon: LogOut,
        title: t(`${keyPrefix}.title`, { name: booking.space.name }),
        message: t(`${keyPrefix}.message`),
        confirmLabel: t(`${keyPrefix}.confirm`),
        isLoading: isPending,
        onConfirm: () => mutate(),
      }}
    />
  );
}

function BookAgainButton({ booking, ...buttonProps }: ActionProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Button
      {...buttonProps}
      label={t('booking.bookAgain')}
      icon={RotateCcw}
      onPress={() => openBookingConfirmation(createReplacementDraft(booking, now))}
    />
  );
}

const actionButtons: Record<BookingAction, ComponentType<ActionProps>> = {
  checkIn: CheckInButton,
  runningLate: RunningLateButton,
  extend: ExtendButton,
  checkOut: CheckOutButton,
  bookAgain: BookAgainButton,
};

/** The button for one of `getBookingActions`, with the sheet that it opens. */
export function BookingActionButton({
  action,
  ...props
}: ActionProps & { action: BookingAction }): ReactElement {
  const ActionButton = actionButtons[action];
  return <ActionButton {...props} />;
}
