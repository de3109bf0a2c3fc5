import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AlcoveIllustration } from './AlcoveIllustration';
import { Text } from './Text';
import { useIsSmallScreen } from './useIsSmallScreen';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  icon?: LucideIcon;
}

/** `children` are the buttons for the next step. */
export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  const isSmallScreen = useIsSmallScreen();
  return (
    <View className={isSmallScreen ? 'gap-3.5 py-3' : 'gap-5 py-6'}>
      <AlcoveIllustration icon={icon} />
      <View className="items-center gap-1.5">
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" className="max-w-[340px] text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View className="gap-2.5">{children}</View> : null}
    </View>
  );
}
