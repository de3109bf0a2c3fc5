import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useIsSmallScreen } from '@/components/ui/useIsSmallScreen';
import type { Bounds } from '@/lib/viewport';

interface DepartmentLabelProps {
  name: string;
  /** In screen points. */
  bounds: Bounds;
  color: string;
  /** Called by screen readers. Touches go to the plan's tap gesture. */
  onActivate: () => void;
}

export function DepartmentLabel({ name, bounds, color, onActivate }: DepartmentLabelProps): ReactElement {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  return (
    <Text
      role="button"
      aria-label={t('map.departmentLabel', { name })}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onActivate}
      variant={isSmallScreen ? 'planLabel' : 'badge'}
      allowFontScaling={false}
      numberOfLines={1}
      className="absolute uppercase tracking-[0.4px]"
      style={{ color, left: bounds.minX, top: bounds.minY, maxWidth: bounds.width }}
    >
      {name}
    </Text>
  );
}
