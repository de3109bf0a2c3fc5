import { memo, type ReactElement, type ReactNode } from 'react';
import { G, parse, Rect, Svg } from 'react-native-svg';

import type { Bounds, Size } from '@/lib/viewport';
import type { ThemeColors } from '@/theme/colors';
import { fontFamilies } from '@/theme/tokens';

interface PlanDrawingProps {
  /** The result of `parsePlan`. */
  content: ReactNode;
  bounds: Bounds;
  viewBox: string;
  size: Size;
  colors: ThemeColors;
}

const cornerRadiusRatio = 0.03;

/** Parses a plan as the server stores it: one root element, without CSS. */
export function parsePlan(svg: string): ReactElement {
  return <G fontFamily={fontFamilies.medium}>{parse(svg)?.children}</G>;
}

/** The walls and furniture. It takes no status, so a change of status does not draw it again. */
export const PlanDrawing = memo(function PlanDrawing({
  content,
  bounds,
  viewBox,
  size,
  colors,
}: PlanDrawingProps): ReactElement {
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
