import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/services/apiClient';
import { invalidateByEvents } from '@/services/eventInvalidation';
import { playSuccessHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toastStore';
import type { Schemas } from '@/types/api';

import { showSavedBooking } from './useBookingMutations';
import { useIdempotencyKey } from './useIdempotencyKey';

type Extra = Schemas['Extra'];
type ExtraMutation<Variables = void> = UseMutationResult<Extra, Error, Variables>;

export function useAddExtras(
  bookingId: string,
): UseMutationResult<Schemas['Booking'], Error, Schemas['ExtraRequest'][]> {
  const { t } = useTranslation();
  const { getKey } = useIdempotencyKey();
  return useMutation({
    mutationFn: (items) => {
      const params = { path: { bookingId }, header: { 'Idempotency-Key': getKey(items) } };
      return callApi((api) => api.POST('/bookings/{bookingId}/extras', { params, body: { items } }));
    },
    onSuccess: (booking) => showSavedBooking(booking, t('extras.order.done')),
  });
}

function useExtraMutation<Variables = void>(
  extra: Extra,
  mutationFn: (variables: Variables) => Promise<Extra>,
  successMessage: string,
): ExtraMutation<Variables> {
  return useMutation({
    mutationFn,
    onSuccess: () => {
      playSuccessHaptic();
      showToast({ message: successMessage, tone: 'success' });
    },
    // A refusal often means that the cached order is out of date.
    onSettled: () =>
      void invalidateByEvents(
        { type: 'extrasChanged' },
        { type: 'bookingChanged', bookingId: extra.bookingId },
      ),
  });
}

export function useUpdateExtra(extra: Extra): ExtraMutation<Schemas['ExtraChanges']> {
  const { t } = useTranslation();
  const params = { path: { extraId: extra.id } };
  return useExtraMutation<Schemas['ExtraChanges']>(
    extra,
    (body) => callApi((api) => api.PATCH('/extras/{extraId}', { params, body })),
    t('extras.edit.saved'),
  );
}

export function useCancelExtra(extra: Extra): ExtraMutation {
  const { t } = useTranslation();
  const params = { path: { extraId: extra.id } };
  return useExtraMutation(
    extra,
    () => callApi((api) => api.POST('/extras/{extraId}/cancel', { params })),
    t('extras.cancel.done'),
  );
}

/** The variable is the version that the manager saw, so that a retry cannot confirm a changed order. */
export function useConfirmExtra(extra: Extra): ExtraMutation<number> {
  const { t } = useTranslation();
  const params = { path: { extraId: extra.id } };
  return useExtraMutation<number>(
    extra,
    (version) => callApi((api) => api.POST('/extras/{extraId}/confirm', { params, body: { version } })),
    t('extras.orders.confirmed'),
  );
}
