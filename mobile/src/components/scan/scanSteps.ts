import { navigateToDashboard } from '@/components/booking/bookingNavigation';
import { ApiError } from '@/services/apiError';
import { endScan } from '@/stores/scanStore';

export function finishScan(): void {
  endScan();
  navigateToDashboard();
}

/** Returns an `onError` callback. A 409 means that the space has changed since the scan. */
export function createConflictHandler(onStale: () => void): (error: Error) => void {
  return (error) => {
    if (error instanceof ApiError && error.problem?.status === 409) onStale();
  };
}
