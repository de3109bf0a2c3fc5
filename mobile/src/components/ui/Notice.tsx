import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { tones, type Tone } from '@/theme/tones';

import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  icon?: LucideIcon;
  /** Without a tone, the notice is a quiet line with no background. */
  tone?: Tone;
}

/** A screen reader announces a refusal (`booked`) and a warning (`occupied`). */
export function Notice({ message, icon = Info, tone }: NoticeProps): ReactElement {
  const { color, backgroundClass } = tones[tone ?? 'neutral'];
  useAnnouncement(tone === 'booked' || tone === 'occupied' ? message : undefined);

  return (
    <View className={clsx('flex-row gap-2', tone && ['rounded-input p-3', backgroundClass])}>
      <Icon icon={icon} tone={color} size={17} />
      <Text variant="caption" tone={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
