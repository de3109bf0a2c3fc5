import { useClockStore } from '@/stores/clockStore';

/** The current minute. The component renders again when it changes. */
export function useNow(): Date {
  return useClockStore((state) => state.now);
}
