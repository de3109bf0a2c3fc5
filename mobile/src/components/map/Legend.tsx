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

function LegendRow({ statuses }: { statuses: SpaceStatus[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1">
      {statuses.map((status) => (
        <View key={status} className="flex-row items-center gap-1">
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

export function Legend({ hasUnbookable }: { hasUnbookable: boolean }): ReactElement {
  return (
    <View className="flex-1 gap-1">
      {hasUnbookable ? (
        <>
          <LegendRow statuses={['free', 'booked', 'occupied']} />
          <LegendRow statuses={['mine', 'unbookable']} />
        </>
      ) : (
        <LegendRow statuses={['free', 'booked', 'occupied', 'mine']} />
      )}
    </View>
  );
}
