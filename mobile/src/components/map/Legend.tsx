import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import type { SpaceStatus } from '@/lib/spaceStatus';
import { compactMaxFontScale } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useTheme';

import { Markers } from './Markers';

const radius = 8;
const permanentStatuses: SpaceStatus[] = ['free', 'booked', 'occupied', 'mine'];

export function Legend({ hasUnbookable }: { hasUnbookable: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const statuses: SpaceStatus[] = hasUnbookable ? [...permanentStatuses, 'unbookable'] : permanentStatuses;
  // Five entries do not fit on one line, so they wrap in three columns.
  return (
    <View className="flex-1 flex-row flex-wrap gap-x-2.5 gap-y-1">
      {statuses.map((status) => (
        <View key={status} className={clsx('flex-row items-center gap-1', hasUnbookable && 'min-w-[28%]')}>
          <Svg width={2 * radius} height={2 * radius}>
            <Markers
              batch={{ status, type: 'desk', radius, centers: [{ x: radius, y: radius }] }}
              colors={colors}
            />
          </Svg>
          <Text variant="footnote" maxFontSizeMultiplier={compactMaxFontScale}>
            {t(`space.status.${status}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
