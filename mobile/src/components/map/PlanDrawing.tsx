import { memo, useMemo, type ReactElement } from 'react';
import { G, parse, Rect, Svg } from 'react-native-svg';

import type { Bounds, Size } from '@/lib/viewport';
import type { ThemeColors } from '@/theme/colors';
import { fontFamilies } from '@/theme/tokens';

interface PlanDrawingProps {
  /** A plan as the server stores it: one root element, without CSS. */
  svg: string;
  bounds: Bounds;
  viewBox: string;
  size: Size;
  colors: ThemeColors;
}

const cornerRadiusRatio = 0.03;

/** The walls and furniture. It takes no status, so a change of status neither parses nor draws it again. */
export const PlanDrawing = memo(function PlanDrawing({
  svg,
  bounds,
  viewBox,
  size,
  colors,
}: PlanDrawingProps): ReactElement {
  const content = useMemo(() => <G fontFamily={fontFamilies.medium}>{parse(svg)?.children}</G>, [svg]);
  const { minX, minY, width, height } = bounds;
  return (
    <Svg {...size} viewBox={viewBox} color={colors.secondary}>
      <Rect
        x={minX}
        y={minY}
        width={width}
        height={height}
        rx={Math.min(width, height) * cornerRadiusRatio}
        fill={colors.card}
      />
      {content}
    </Svg>
  );
});
