import type { LucideIcon } from 'lucide-react-native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LampDesk from 'lucide-react-native/icons/lamp-desk';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import type { Schemas } from '@/types/api';

export const spaceTypeIcons: Record<Schemas['SpaceType'], LucideIcon> = {
  room: DoorOpen,
  desk: LampDesk,
  locker: LockKeyhole,
};
