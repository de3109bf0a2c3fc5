import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useThemeColors } from '@/theme/useTheme';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ title, subtitle, icon, ...switchProps }: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={
        <Switch
          aria-label={title}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={colors['on-accent']}
          {...switchProps}
        />
      }
    />
  );
}
