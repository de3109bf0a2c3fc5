import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { getPolygonBounds } from '@/lib/planGeometry';
import type { Point } from '@/lib/viewport';

interface DepartmentLabelProps {
  name: string;
  /** The department's area, in screen points. */
  outline: Point[];
  color: string;
}

const minAreaWidth = 64;
const inset = 4;

export function DepartmentLabel({ name, outline, color }: DepartmentLabelProps): ReactElement | null {
  const { minX, minY, width } = getPolygonBounds(outline);
  if (width < minAreaWidth) return null;
  return (
    <Text
      variant="badge"
      allowFontScaling={false}
      numberOfLines={1}
      className="absolute uppercase tracking-[0.6px]"
      style={{ color, left: minX + inset, top: minY + inset, maxWidth: width - inset }}
    >
      {name}
    </Text>
  );
}
