import { useTranslation } from 'react-i18next';

import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import type { SpaceState } from '@/lib/spaceStatus';
import { joinDetails } from '@/lib/text';

export interface StatusFormatter {
  /** "Free until 12:30" or "Booked" */
  formatStatus: (state: SpaceState) => string;
  /** The line below a room's name on the plan: "8 seats · free" or "until 11:30" */
  formatRoomDetail: (state: SpaceState, isCompact: boolean) => string;
}

export function useStatusFormatter(timeZone: string): StatusFormatter {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormatter(timeZone);

  function formatPeriod({ space, status, from, until }: SpaceState): string | undefined {
    if (from) return t('space.from', { time: formatTime(from) });
    // A booking of a desk or locker always lasts until the end of the day.
    const hasRelevantEnd = space.type === 'room' || status === 'free';
    return until && hasRelevantEnd ? t('space.until', { time: formatTime(until) }) : undefined;
  }

  function formatStatus(state: SpaceState): string {
    const status = t(`space.status.${state.status}`);
    const time = formatPeriod(state);
    return time ? t('space.statusWithTime', { status, time }) : status;
  }

  function formatRoomDetail(state: SpaceState, isCompact: boolean): string {
    const status = t(`space.status.${state.status}`).toLowerCase();
    const seats = t('space.seats', { count: state.space.capacity });
    switch (state.status) {
      case 'free':
        return joinDetails(!isCompact && seats, status);
      case 'unknown':
        return seats;
      case 'booked':
        return formatPeriod(state) ?? status;
      default:
        return status;
    }
  }

  return { formatStatus, formatRoomDetail };
}
