import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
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
  return (
    <Text
      role="button"
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onActivate}
      variant="badge"
      allowFontScaling={false}
      numberOfLines={1}
      className="absolute uppercase tracking-[0.4px]"
      style={{ color, left: bounds.minX, top: bounds.minY, maxWidth: bounds.width }}
    >
      {name}
    </Text>
  );
}
