import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/hooks/useNow';
import { getEffectiveStatus } from '@/lib/bookingStatus';
import type { Tone } from '@/theme/tones';
import type { Schemas } from '@/types/api';

const statusTones: Record<Schemas['BookingStatus'], Tone> = {
  reserved: 'mine',
  checkedIn: 'free',
  checkedOut: 'neutral',
  cancelled: 'booked',
  released: 'occupied',
};

export function BookingStatusBadge({
  booking,
  tone,
}: {
  booking: Schemas['Booking'];
  tone?: Tone;
}): ReactElement {
  const { t } = useTranslation();
  const status = getEffectiveStatus(booking, useNow());
  return <Badge label={t(`booking.status.${status}`)} tone={tone ?? statusTones[status]} />;
}
