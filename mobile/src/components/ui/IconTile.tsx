import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tones, type Tone } from '@/theme/tones';

import { Icon } from './Icon';

const shapes = {
  square: { iconSize: 20, className: 'h-10 w-10 rounded-input' },
  circle: { iconSize: 18, className: 'h-9 w-9 rounded-full' },
  largeCircle: { iconSize: 30, className: 'h-16 w-16 rounded-full' },
};

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  shape?: keyof typeof shapes;
}

export function IconTile({ icon, tone = 'primary', shape = 'square' }: IconTileProps): ReactElement {
  const { color, backgroundClass } = tones[tone];
  return (
    <View className={clsx('items-center justify-center', shapes[shape].className, backgroundClass)}>
      <Icon icon={icon} tone={color} size={shapes[shape].iconSize} />
    </View>
  );
}
