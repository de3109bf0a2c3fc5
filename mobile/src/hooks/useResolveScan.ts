import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { parseTagCode } from '@/lib/tagCode';
import { callApi } from '@/services/apiClient';
import { ApiError } from '@/services/apiError';
import { recheckConnectivity } from '@/services/connectivity';
import { playSuccessHaptic } from '@/services/haptics';
import { isOnline } from '@/stores/connectivityStore';
import type { Schemas } from '@/types/api';

import { postCheckIn } from './useBookingMutations';
import { cacheBooking } from './useBookings';

async function resolveScan(payload: string): Promise<Schemas['ScanResult']> {
  const tagCode = parseTagCode(payload);
  if (tagCode === null) throw new ApiError('not_found');
  // A sticker's link resumes the app, when its offline state may be stale.
  await recheckConnectivity();
  // Every scan leads to a write, so it is blocked like one.
  if (!isOnline()) throw new ApiError('offline');

  const result = await callApi((api) => api.GET('/scan/{tagCode}', { params: { path: { tagCode } } }));
  if (result.outcome !== 'checkIn' || !result.booking) return result;

  const booking = await postCheckIn(result.booking.id);
  cacheBooking(booking);
  playSuccessHaptic();
  return { ...result, booking };
}

/** Resolves a sticker's payload. With the outcome `checkIn`, the booking has been checked in. */
export function useResolveScan(): UseMutationResult<Schemas['ScanResult'], Error, string> {
  return useMutation({
    mutationFn: resolveScan,
    meta: {
      inlineErrorCodes: ['not_found', 'licence_required', 'timeout', 'unreachable', 'internal_error'],
    },
  });
}
