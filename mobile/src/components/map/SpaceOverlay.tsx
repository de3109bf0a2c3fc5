import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStatusFormatter } from '@/components/space/useStatusFormatter';
import { getArea, type MarkerSpacing } from '@/lib/planGeometry';
import { getDepartmentLabelBounds, getPlanLayout } from '@/lib/planLayout';
import type { SpaceState } from '@/lib/spaceStatus';
import { toScreenPoint, type PlanFrame, type Point, type Viewport } from '@/lib/viewport';
import { updateMap } from '@/stores/mapStore';
import type { ThemeColors } from '@/theme/colors';
import type { Schemas } from '@/types/api';

import { DepartmentLabel } from './DepartmentLabel';
import { HighlightLabel } from './HighlightLabel';
import { openSpaceSheet } from './mapNavigation';
import { RoomLabel } from './RoomLabel';
import { SpaceShapes } from './SpaceShapes';

interface SpaceOverlayProps {
  states: SpaceState[];
  departments: Schemas['Department'][];
  highlightedSpace: Schemas['Space'] | undefined;
  spacing: MarkerSpacing;
  viewport: Viewport;
  frame: PlanFrame;
  colors: ThemeColors;
  timeZone: string;
}

/** Everything above the plan that keeps its size on screen when the plan is zoomed. */
export function SpaceOverlay(props: SpaceOverlayProps): ReactElement {
  const { states, departments, highlightedSpace, spacing, viewport, frame, colors, timeZone } = props;
  const formatter = useStatusFormatter(timeZone);
  const layout = getPlanLayout(states, spacing, viewport, frame);
  const projectPoint = (point: Point): Point => toScreenPoint(point, viewport, frame);

  return (
    <View className="absolute inset-0">
      {departments.map(({ id, name, area }) => {
        const bounds = getDepartmentLabelBounds(area.map(projectPoint), layout.markerBatches);
        return (
          bounds && (
            <DepartmentLabel
              key={id}
              name={name}
              bounds={bounds}
              color={colors.secondary}
              onActivate={() => updateMap({ selectedDepartmentId: id })}
            />
          )
        );
      })}
      <View aria-hidden className="absolute inset-0">
        <SpaceShapes
          layout={layout}
          size={frame.size}
          colors={colors}
          highlight={
            highlightedSpace && { spaceId: highlightedSpace.id, center: projectPoint(highlightedSpace) }
          }
        />
      </View>
      {layout.areas.map(
        ({ state, labelBounds }) =>
          labelBounds && (
            <RoomLabel
              key={state.space.id}
              state={state}
              bounds={labelBounds}
              colors={colors}
              formatter={formatter}
              onActivate={() => openSpaceSheet(state.space.id)}
            />
          ),
      )}
      {highlightedSpace && !getArea(highlightedSpace) && (
        <HighlightLabel
          name={highlightedSpace.name}
          center={projectPoint(highlightedSpace)}
          size={frame.size}
          colors={colors}
        />
      )}
    </View>
  );
}
