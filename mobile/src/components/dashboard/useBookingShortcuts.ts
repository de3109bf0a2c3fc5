import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';

import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { openLockers } from '@/components/lockers/lockerNavigation';
import { openQuickBooking, openWeekPlanner } from '@/components/suggestions/suggestionNavigation';
import { useLicences } from '@/hooks/useMe';

export interface Shortcut {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** Undefined without a desk licence. */
export function useWeekPlanShortcut(): Shortcut | undefined {
  const { t } = useTranslation();
  const { canBookDesks } = useLicences();
  return canBookDesks
    ? { label: t('weekPlan.title'), icon: CalendarDays, onPress: openWeekPlanner }
    : undefined;
}

/** Undefined without a desk licence. */
export function useLockersShortcut(): Shortcut | undefined {
  const { t } = useTranslation();
  const { canBookDesks } = useLicences();
  return canBookDesks
    ? { label: t('dashboard.lockers'), icon: spaceTypeIcons.locker, onPress: () => openLockers() }
    : undefined;
}

/** "Book room" and "Book desk", as far as the organisation's licences allow. */
export function useBookingShortcuts(): Shortcut[] {
  const { t } = useTranslation();
  const { canBook } = useLicences();
  return (['room', 'desk'] as const).filter(canBook).map((type) => ({
    label: t(type === 'room' ? 'dashboard.bookRoom' : 'dashboard.bookDesk'),
    icon: spaceTypeIcons[type],
    onPress: () => openQuickBooking(type),
  }));
}
