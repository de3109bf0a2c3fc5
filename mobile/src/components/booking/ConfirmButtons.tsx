import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useNow } from '@/hooks/useNow';
import { canCheckInAtOnce, type BookingPeriod } from '@/lib/bookingRequest';

interface ConfirmButtonsProps {
  period: BookingPeriod;
  isSaving: boolean;
  onConfirm: (options: { checkIn: boolean }) => void;
}

/** Offers to check in at once if `period` starts now, so that a space in use is not released. */
export function ConfirmButtons({ period, isSaving, onConfirm }: ConfirmButtonsProps): ReactElement {
  const { t } = useTranslation();
  const canCheckIn = canCheckInAtOnce(period, useNow());

  return (
    <>
      <Button
        label={t(canCheckIn ? 'booking.confirm.submitAndCheckIn' : 'booking.confirm.submit')}
        icon={Check}
        isLoading={isSaving}
        onPress={() => onConfirm({ checkIn: canCheckIn })}
      />
      {canCheckIn && (
        <Button
          label={t('booking.confirm.submitWithoutCheckIn')}
          variant="text"
          size="medium"
          disabled={isSaving}
          onPress={() => onConfirm({ checkIn: false })}
        />
      )}
    </>
  );
}
