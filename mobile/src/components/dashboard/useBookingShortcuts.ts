import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';

import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { showSpaceTypeOnMap } from '@/components/map/mapNavigation';
import { useLicences } from '@/hooks/useMe';

export interface Shortcut {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** "Book room" and "Book desk", as far as the organisation's licences allow. */
export function useBookingShortcuts(): Shortcut[] {
  const { t } = useTranslation();
  const { canBook } = useLicences();
  return (['room', 'desk'] as const).filter(canBook).map((type) => ({
    label: t(type === 'room' ? 'dashboard.bookRoom' : 'dashboard.bookDesk'),
    icon: spaceTypeIcons[type],
    onPress: () => showSpaceTypeOnMap(type),
  }));
}
