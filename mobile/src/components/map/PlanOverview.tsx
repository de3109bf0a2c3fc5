import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { MarkerSpacing } from '@/lib/planGeometry';
import { getPlanLayout } from '@/lib/planLayout';
import type { SpaceState } from '@/lib/spaceStatus';
import { formatViewBox, getFittedViewport, type PlanFrame } from '@/lib/viewport';
import type { ThemeColors } from '@/theme/colors';

import { PlanDrawing } from './PlanDrawing';
import { SpaceShapes } from './SpaceShapes';

interface PlanOverviewProps {
  content: ReactNode;
  states: SpaceState[];
  spacing: MarkerSpacing;
  frame: PlanFrame;
  colors: ThemeColors;
}

/** The whole floor at zoom 1. It lies under a zoomed drawing and fills the area that a gesture uncovers. */
export function PlanOverview({ content, states, spacing, frame, colors }: PlanOverviewProps): ReactElement {
  const { bounds, size } = frame;
  const viewport = getFittedViewport(bounds);
  return (
    <View aria-hidden className="absolute inset-0">
      <PlanDrawing
        content={content}
        bounds={bounds}
        viewBox={formatViewBox(viewport, frame)}
        size={size}
        colors={colors}
      />
      <View className="absolute inset-0">
        <SpaceShapes layout={getPlanLayout(states, spacing, viewport, frame)} size={size} colors={colors} />
      </View>
    </View>
  );
}
