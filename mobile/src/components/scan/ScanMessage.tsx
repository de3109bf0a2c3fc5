import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Tone } from '@/theme/tones';

interface ScanMessageProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

/** The content of the scanner's sheets. `children` are the controls. */
export function ScanMessage({ icon, tone, title, message, children }: ScanMessageProps): ReactElement {
  // A scan changes the screen without a touch, so a screen reader would not notice it.
  useAnnouncement(title);

  return (
    <>
      <View className="items-center gap-3 pb-2">
        <IconTile icon={icon} tone={tone} shape="largeCircle" />
        <View className="gap-0.5">
          <Text variant="heading" role="heading" className="text-center">
            {title}
          </Text>
          <Text tone="secondary" className="text-center">
            {message}
          </Text>
        </View>
      </View>
      <View className="gap-1.5">{children}</View>
    </>
  );
}
