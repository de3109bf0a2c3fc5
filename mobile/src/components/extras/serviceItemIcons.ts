import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Coffee from 'lucide-react-native/icons/coffee';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Mic from 'lucide-react-native/icons/mic';
import Monitor from 'lucide-react-native/icons/monitor';
import Projector from 'lucide-react-native/icons/projector';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Utensils from 'lucide-react-native/icons/utensils';
import Video from 'lucide-react-native/icons/video';

import type { Schemas } from '@/types/api';

const iconPatterns: [RegExp, LucideIcon][] = [
  [/coffee|koffie|kaffee|\b(tea|thee|tee)\b/i, Coffee],
  [/water|wasser|juice/i, GlassWater],
  [/sandwich|lunch|broodje/i, Sandwich],
  [/fruit|obst/i, Apple],
  [/mi[ck]ro/i, Mic],
  [/proje[ck]tor|beamer/i, Projector],
  [/[ck]amera|video/i, Video],
];

/** The catalogue is free text in the office import, so an unknown item gets the icon of its kind. */
export function getServiceItemIcon({ key, name, kind }: Schemas['ServiceItem']): LucideIcon {
  const match = iconPatterns.find(([pattern]) => pattern.test(`${key} ${name}`));
  return match?.[1] ?? (kind === 'av' ? Monitor : Utensils);
}
