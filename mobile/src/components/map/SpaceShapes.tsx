import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import { statusStyles } from '@/components/space/statusStyles';
import type { PlanLayout, RoomArea } from '@/lib/planLayout';
import type { Point, Size } from '@/lib/viewport';
import type { ThemeColors } from '@/theme/colors';

import { getAreaPath } from './areaPath';
import { getMarkerShapePath } from './markerPaths';
import { Markers } from './Markers';

interface SpaceShapesProps {
  layout: PlanLayout;
  size: Size;
  colors: ThemeColors;
  /** The highlighted space and its position on screen. */
  highlight?: { spaceId: string; center: Point };
}

const haloRadius = 19;

function AreaShape({
  area: { state, outline },
  colors,
  isHighlighted,
}: {
  area: RoomArea;
  colors: ThemeColors;
  isHighlighted: boolean;
}): ReactElement {
  const { tint, marker } = statusStyles[state.status];
  return (
    <Path
      testID={`area ${state.space.name}`}
      d={getAreaPath(outline)}
      fill={colors[tint]}
      stroke={colors[isHighlighted ? 'foreground' : marker]}
      strokeOpacity={isHighlighted || state.status === 'mine' ? 1 : 0.45}
      strokeWidth={isHighlighted ? 3 : 1}
    />
  );
}

/** Room areas and markers, in screen points. */
export function SpaceShapes({ layout, size, colors, highlight }: SpaceShapesProps): ReactElement {
  const { areas, markerBatches } = layout;
  const isMarkerHighlighted = highlight && !areas.some(({ state }) => state.space.id === highlight.spaceId);
  return (
    <Svg {...size}>
      {areas.map((area) => (
        <AreaShape
          key={area.state.space.id}
          area={area}
          colors={colors}
          isHighlighted={area.state.space.id === highlight?.spaceId}
        />
      ))}
      {markerBatches
        .filter(({ status }) => status === 'mine')
        .map((batch) => (
          <Path
            key={batch.type}
            d={getMarkerShapePath({ ...batch, radius: haloRadius })}
            fill={colors['marker-mine']}
            fillOpacity={0.22}
          />
        ))}
      {markerBatches.map((batch) => (
        <Markers key={`${batch.status} ${batch.type}`} batch={batch} colors={colors} />
      ))}
      {isMarkerHighlighted && (
        <Circle
          cx={highlight.center.x}
          cy={highlight.center.y}
          r={haloRadius}
          fill="none"
          stroke={colors.foreground}
          strokeWidth={3}
        />
      )}
    </Svg>
  );
}
