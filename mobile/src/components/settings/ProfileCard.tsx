import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientFill } from '@/components/ui/GradientFill';
import { Text } from '@/components/ui/Text';
import { getInitials, joinDetails } from '@/lib/text';
import { shadows } from '@/theme/colors';
import { compactMaxFontScale } from '@/theme/tokens';
import type { Schemas } from '@/types/api';

export function ProfileCard({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-center gap-3.5 rounded-card p-4" style={shadows.accent}>
      <GradientFill radius="card" />
      <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-on-accent">
        <Text variant="heading" tone="accent" maxFontSizeMultiplier={compactMaxFontScale}>
          {getInitials(user.displayName)}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="heading" tone="on-accent">
          {user.displayName}
        </Text>
        <Text variant="caption" tone="on-accent" numberOfLines={1}>
          {user.email}
        </Text>
        <Text variant="caption" tone="on-accent">
          {joinDetails(user.organisation.name, user.role === 'manager' && t('settings.manager'))}
        </Text>
      </View>
    </View>
  );
}
