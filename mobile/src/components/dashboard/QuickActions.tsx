import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFindMyDesk } from '@/components/map/useFindMyDesk';
import { IconTile } from '@/components/ui/IconTile';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useLicences } from '@/hooks/useMe';
import { shadows } from '@/theme/colors';
import { compactMaxFontScale } from '@/theme/tokens';

import { useBookingShortcuts, useLockersShortcut, type Shortcut } from './useBookingShortcuts';

function QuickAction({ label, icon, onPress }: Shortcut): ReactElement {
  return (
    <PressableScale
      onPress={onPress}
      containerClassName="flex-1"
      className="items-center gap-1.5 rounded-card border border-border bg-card px-1 py-2.5"
      style={shadows.card}
    >
      <IconTile icon={icon} shape="circle" />
      <Text variant="footnote" maxFontSizeMultiplier={compactMaxFontScale} className="text-center">
        {label}
      </Text>
    </PressableScale>
  );
}

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  const { canBookDesks } = useLicences();
  const shortcuts = useBookingShortcuts();
  const lockersShortcut = useLockersShortcut();
  const findMyDesk = useFindMyDesk();
  return (
    <View className="flex-row gap-2">
      {shortcuts.map((shortcut) => (
        <QuickAction key={shortcut.label} {...shortcut} />
      ))}
      {canBookDesks && <QuickAction label={t('map.myDesk')} icon={LocateFixed} onPress={findMyDesk} />}
      {lockersShortcut && <QuickAction {...lockersShortcut} />}
    </View>
  );
}
