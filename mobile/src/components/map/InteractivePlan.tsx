import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import {
  findSpaceAtPoint,
  getArea,
  getHighlightZoom,
  getMarkerSpacing,
  getMaxZoom,
  isPointInPolygon,
  isTappableSpacing,
} from '@/lib/planGeometry';
import type { SpaceState } from '@/lib/spaceStatus';
import { formatViewBox, getScale, toPlanPoint, type Point, type Size, type Viewport } from '@/lib/viewport';
import { playSelectionHaptic } from '@/services/haptics';
import { updateMap, useMapStore } from '@/stores/mapStore';
import { themeColors } from '@/theme/colors';
import { useThemeColors } from '@/theme/useTheme';
import type { Schemas } from '@/types/api';

import { Legend } from './Legend';
import { openSpaceSheet } from './mapNavigation';
import { parsePlan, PlanDrawing } from './PlanDrawing';
import { PlanOverview } from './PlanOverview';
import { SpaceOverlay } from './SpaceOverlay';
import { usePlanViewport, zoomStep } from './usePlanViewport';

export interface InteractivePlanProps {
  floor: Schemas['Floor'];
  svg: string;
  /** Every space on the floor, so that filters do not change the size of markers. */
  spaces: Schemas['Space'][];
  /** The spaces to show. */
  states: SpaceState[];
  timeZone: string;
}

const unmeasuredSize: Size = { width: 1, height: 1 };
/** The view is no taller than the plan, except that a wide plan keeps this height per width to zoom in. */
const minHeightRatio = 1.2;

export function InteractivePlan({
  floor,
  svg,
  spaces,
  states,
  timeZone,
}: InteractivePlanProps): ReactElement {
  const { t } = useTranslation();
  const appColors = useThemeColors();
  const colors = floor.planUsesCurrentColor ? appColors : themeColors.light;
  const [size, setSize] = useState(unmeasuredSize);
  const isMeasured = size !== unmeasuredSize;

  const bounds = floor.planViewBox;
  const content = useMemo(() => parsePlan(svg), [svg]);
  const spacing = useMemo(() => getMarkerSpacing(spaces), [spaces]);
  const frame = { bounds, size, maxZoom: getMaxZoom(spacing, bounds, size) };
  const maxHeight = Math.ceil(size.width * Math.max(minHeightRatio, bounds.height / bounds.width));
  const { viewport, gesture, outerStyle, innerStyle, animateTo, zoomBy } = usePlanViewport(frame, handleTap);

  const visibleSpaces = states.map(({ space }) => space);
  const highlight = useMapStore((state) => state.highlight);
  const highlightedSpace = visibleSpaces.find(({ id }) => id === highlight?.spaceId);

  function handleTap(screenPoint: Point, tappedViewport: Viewport): void {
    const { zoom } = tappedViewport;
    const scale = getScale(frame, zoom);
    const planPoint = toPlanPoint(screenPoint, tappedViewport, frame);
    const space = findSpaceAtPoint(visibleSpaces, planPoint, scale);
    if (!space) {
      // Centring on a tap moves the plan for people who cannot drag.
      animateTo({ centerX: planPoint.x, centerY: planPoint.y, zoom });
      const department = floor.departments.find(({ area }) => isPointInPolygon(planPoint, area));
      if (department) updateMap({ selectedDepartmentId: department.id });
    } else if (getArea(space) || zoom >= frame.maxZoom || isTappableSpacing(spacing[space.type] * scale)) {
      playSelectionHaptic();
      openSpaceSheet(space.id);
    } else {
      zoomBy(zoomStep, screenPoint);
    }
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab measures zero, and Svg truncates its size to whole points.
    if (layout.width < 1 || layout.height < 1) return;
    setSize({ width: Math.floor(layout.width), height: Math.floor(layout.height) });
  }

  const centerOnSpace = useEffectEvent(({ x, y, type }: Schemas['Space']) =>
    animateTo({ centerX: x, centerY: y, zoom: getHighlightZoom(spacing[type], frame) }),
  );
  useEffect(() => {
    if (highlightedSpace && isMeasured) centerOnSpace(highlightedSpace);
  }, [highlight, highlightedSpace, isMeasured]);

  return (
    <View className="flex-1">
      <GestureDetector gesture={gesture}>
        <View
          role="group"
          aria-label={t('map.plan', { floor: floor.name })}
          collapsable={false}
          onLayout={handleLayout}
          className="flex-1 overflow-hidden rounded-input"
          style={isMeasured && { maxHeight }}
        >
          {isMeasured && (
            <Animated.View style={[styles.layer, size, outerStyle]}>
              {viewport.zoom > 1 && (
                <PlanOverview
                  content={content}
                  states={states}
                  spacing={spacing}
                  frame={frame}
                  colors={colors}
                />
              )}
              <View className="bg-background" style={[size, innerStyle]}>
                <View aria-hidden>
                  <PlanDrawing
                    content={content}
                    bounds={bounds}
                    viewBox={formatViewBox(viewport, frame)}
                    size={size}
                    colors={colors}
                  />
                </View>
                <SpaceOverlay
                  states={states}
                  departments={floor.departments}
                  highlightedSpace={highlightedSpace}
                  spacing={spacing}
                  viewport={viewport}
                  frame={frame}
                  colors={colors}
                  timeZone={timeZone}
                />
              </View>
            </Animated.View>
          )}
          {viewport.zoom > 1 && (
            <View className="inset-0 rounded-input border border-border" style={styles.layer} />
          )}
        </View>
      </GestureDetector>
      <View className="-mr-0.5 flex-row items-center pt-2">
        <Legend hasUnbookable={states.some(({ status }) => status === 'unbookable')} />
        <IconButton
          icon={Minus}
          label={t('map.zoomOut')}
          disabled={viewport.zoom <= 1}
          onPress={() => zoomBy(1 / zoomStep)}
        />
        <IconButton
          icon={Plus}
          label={t('map.zoomIn')}
          disabled={viewport.zoom >= frame.maxZoom}
          onPress={() => zoomBy(zoomStep)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
