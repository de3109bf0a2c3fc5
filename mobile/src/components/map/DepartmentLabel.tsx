import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { Bounds } from '@/lib/viewport';

interface DepartmentLabelProps {
  name: string;
  /** In screen points. */
  bounds: Bounds;
  color: string;
}

export function DepartmentLabel({ name, bounds, color }: DepartmentLabelProps): ReactElement {
  return (
    <Text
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
