import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@/lib/buildingTime';
import { callApi } from '@/services/apiClient';
import { ApiError } from '@/services/apiError';
import { playSuccessHaptic } from '@/services/haptics';
import { meQueryKey, queryClient } from '@/services/queryClient';
import { showToast } from '@/stores/toastStore';
import type { Schemas } from '@/types/api';

import { postCancellation } from './useBookingMutations';
import { invalidateBookings } from './useBookings';
import { useIdempotencyKey } from './useIdempotencyKey';

type Booking = Schemas['Booking'];
type SeriesItem = Schemas['SeriesItem'];
type SeriesRequest = Schemas['SeriesRequest'];

export interface SeriesChanges extends Pick<SeriesRequest, 'items' | 'weekCount'> {
  cancellations?: Booking[];
  /** Dates that the preview refused. They are not sent, but are reported with the rest. */
  refusals?: SeriesItem[];
}

async function postSeries(body: SeriesRequest, idempotencyKey?: string): Promise<SeriesItem[]> {
  const params = { header: { 'Idempotency-Key': idempotencyKey } };
  return (await callApi((api) => api.POST('/bookings/series', { params, body }))).items;
}

/** Reports a refusal in the item's `code`, and throws only if the server did not answer. */
async function cancelDate(booking: Booking): Promise<SeriesItem> {
  const date = getLocalDate(booking.start, booking.space.timezone);
  try {
    return { date, booking: await postCancellation(booking.id) };
  } catch (error) {
    if (error instanceof ApiError && error.problem) return { date, booking, code: error.problem.code };
    throw error;
  }
}

/** What booking `request` would give on each date. Disabled while `request` is undefined. */
export function useSeriesPreview(
  request: SeriesRequest | undefined,
  { allowsRefetch = true } = {},
): UseQueryResult<SeriesItem[]> {
  return useQuery({
    queryKey: ['seriesPreview', request],
    queryFn: request ? () => postSeries({ ...request, dryRun: true }) : skipToken,
    enabled: (query) => allowsRefetch || query.state.data === undefined,
    gcTime: 0,
    // It ignores the bookings of other users, because a dry run holds the server's write lock.
    meta: { refetchOn: [{ type: 'bookingChanged' }] },
  });
}

/** Books and cancels several dates. Resolves to the result for each, by date. */
export function useSaveSeries(): UseMutationResult<SeriesItem[], Error, SeriesChanges> {
  const { getKey, resetKey } = useIdempotencyKey();
  return useMutation({
    mutationFn: async ({ cancellations = [], refusals = [], ...body }) => {
      const additions = body.items.length > 0 ? await postSeries(body, getKey(body)) : [];
      const results = [...additions, ...refusals, ...(await Promise.all(cancellations.map(cancelDate)))];
      return results.sort((first, second) => first.date.localeCompare(second.date));
    },
    onSuccess: (results) => {
      resetKey();
      invalidateBookings(...results.flatMap(({ booking }) => booking ?? []));
      // The server remembers a desk's arrival time as the user's default.
      void queryClient.invalidateQueries({ queryKey: meQueryKey });
      if (results.some(({ code }) => !code)) playSuccessHaptic();
    },
  });
}

export function useCancelFollowingBookings({ id }: Booking): UseMutationResult<Booking[], Error, void> {
  const { t } = useTranslation();
  const params = { path: { bookingId: id } };
  return useMutation({
    mutationFn: async () =>
      (await callApi((api) => api.POST('/bookings/{bookingId}/cancel-following', { params }))).items,
    onSuccess: (bookings) => {
      invalidateBookings(...bookings);
      showToast({ message: t('series.cancel.done', { count: bookings.length }), tone: 'success' });
    },
  });
}
