import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Cable from 'lucide-react-native/icons/cable';
import Check from 'lucide-react-native/icons/check';
import Monitor from 'lucide-react-native/icons/monitor';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Phone from 'lucide-react-native/icons/phone';
import Presentation from 'lucide-react-native/icons/presentation';
import Projector from 'lucide-react-native/icons/projector';
import TvMinimal from 'lucide-react-native/icons/tv-minimal';
import Video from 'lucide-react-native/icons/video';

const equipmentIcons = {
  screen: TvMinimal,
  video: Video,
  whiteboard: Presentation,
  projector: Projector,
  phone: Phone,
  monitor: Monitor,
  dock: Cable,
  standing: MoveVertical,
  accessible: Accessibility,
};

function isKnownEquipment(item: string): item is keyof typeof equipmentIcons {
  return Object.hasOwn(equipmentIcons, item);
}

export function getEquipmentIcon(item: string): LucideIcon {
  return isKnownEquipment(item) ? equipmentIcons[item] : Check;
}

/** Equipment is free text in the office import, so an unknown item is shown as it was written. */
export function formatEquipment(item: string, t: TFunction): string {
  return isKnownEquipment(item) ? t(`space.equipment.${item}`) : item.charAt(0).toUpperCase() + item.slice(1);
}
