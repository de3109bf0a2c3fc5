import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/navigation/navigateBack';
import { useDiscardGuard } from '@/components/navigation/useDiscardGuard';
import { useAddExtras } from '@/hooks/useExtraMutations';
import type { Schemas } from '@/types/api';

import { ExtrasScreen } from './ExtrasScreen';

/** Orders further extras for a saved booking. */
export function BookingExtrasForm({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { t } = useTranslation();
  const [requests, setRequests] = useState<Schemas['ExtraRequest'][]>([]);
  const { mutate, isPending } = useAddExtras(booking.id);
  const hasRequests = requests.length > 0;
  const { discardSheet, allowLeaving } = useDiscardGuard(hasRequests);

  function closeForm(): void {
    allowLeaving();
    navigateBack();
  }

  return (
    <ExtrasScreen
      period={booking}
      requests={requests}
      onChange={setRequests}
      submitButton={{
        label: hasRequests
          ? t('extras.order.submit', { count: requests.length })
          : t('extras.order.submitEmpty'),
        disabled: !hasRequests,
        isLoading: isPending,
        onPress: () => mutate(requests, { onSuccess: closeForm }),
      }}
    >
      {discardSheet}
    </ExtrasScreen>
  );
}
