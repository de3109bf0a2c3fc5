import type { Schemas } from '@/types/api';

import {
  getArea,
  getMarkerRadius,
  getPolygonBounds,
  isPointInPolygon,
  maxMarkerRadius,
  type MarkerSpacing,
} from './planGeometry';
import type { SpaceState, SpaceStatus } from './spaceStatus';
import { getScale, toScreenPoint, type Bounds, type PlanFrame, type Point, type Viewport } from './viewport';

/** Markers that look alike. Each batch is drawn as one path, however many spaces it has. */
export interface MarkerBatch {
  status: SpaceStatus;
  type: Schemas['SpaceType'];
  radius: number;
  centers: Point[];
}

export interface RoomArea {
  state: SpaceState;
  outline: Point[];
  /** Undefined if the area is too small for text. The room then has a marker. */
  labelBounds?: Bounds;
}

/** What is visible of a floor's spaces, in screen points. */
export interface PlanLayout {
  areas: RoomArea[];
  markerBatches: MarkerBatch[];
}

const minLabelSize = { width: 52, height: 32 };
const departmentLabel = { height: 16, inset: 4, maxOverhang: 12 };

function isVisible({ minX, minY, width, height }: Bounds, { size }: PlanFrame): boolean {
  const margin = 2 * maxMarkerRadius;
  return (
    minX < size.width + margin &&
    minY < size.height + margin &&
    minX + width > -margin &&
    minY + height > -margin
  );
}

/** Returns the largest box around `center` within `areaBounds`, if a label fits in it. */
function getLabelBounds(center: Point, areaBounds: Bounds): Bounds | undefined {
  const width = 2 * Math.min(center.x - areaBounds.minX, areaBounds.minX + areaBounds.width - center.x);
  const height = 2 * Math.min(center.y - areaBounds.minY, areaBounds.minY + areaBounds.height - center.y);
  if (width < minLabelSize.width || height < minLabelSize.height) return undefined;
  return { minX: center.x - width / 2, minY: center.y - height / 2, width, height };
}

export function getPlanLayout(
  states: SpaceState[],
  spacing: MarkerSpacing,
  viewport: Viewport,
  frame: PlanFrame,
): PlanLayout {
  const areas: RoomArea[] = [];
  const batches = new Map<string, MarkerBatch>();
  const scale = getScale(frame, viewport.zoom);

  function addMarker({ status, space: { type } }: SpaceState, center: Point): void {
    const key = `${status} ${type}`;
    const radius = status === 'mine' ? maxMarkerRadius + 2 : getMarkerRadius(spacing[type] * scale);
    const batch = batches.get(key) ?? { status, type, radius, centers: [] };
    batch.centers.push(center);
    batches.set(key, batch);
  }

  for (const state of states) {
    const center = toScreenPoint(state.space, viewport, frame);
    const outline = getArea(state.space)?.map((point) => toScreenPoint(point, viewport, frame));
    const bounds = getPolygonBounds(outline ?? [center]);
    if (!isVisible(bounds, frame)) continue;
    const labelBounds = outline && getLabelBounds(center, bounds);
    if (outline) areas.push({ state, outline, labelBounds });
    if (!labelBounds) addMarker(state, center);
  }

  // Own markers are larger and go on top.
  const markerBatches = [...batches.values()].sort((first, second) => first.radius - second.radius);
  return { areas, markerBatches };
}

/** Returns the top left of a department's `outline`, moved up to clear `markerBatches`, if a label fits there. */
export function getDepartmentLabelBounds(outline: Point[], markerBatches: MarkerBatch[]): Bounds | undefined {
  const { height, inset, maxOverhang } = departmentLabel;
  const area = getPolygonBounds(outline);
  const markerTops = markerBatches.flatMap(({ centers, radius }) =>
    centers.filter((center) => isPointInPolygon(center, outline)).map(({ y }) => y - radius),
  );
  const minY = Math.min(area.minY + inset, Math.min(...markerTops) - height);
  if (area.width < minLabelSize.width || minY < area.minY - maxOverhang) return undefined;
  return { minX: area.minX + inset, minY, width: area.width + maxOverhang, height };
}
