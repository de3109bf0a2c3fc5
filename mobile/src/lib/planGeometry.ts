import type { Schemas } from '@/types/api';

import { clamp, getScale, type Bounds, type PlanFrame, type Point, type Size } from './viewport';

type Space = Schemas['Space'];

/** The usual distance between neighbouring markers of each type, in plan units. */
export type MarkerSpacing = Record<Schemas['SpaceType'], number>;

// Lengths in screen points.
export const maxMarkerRadius = 10;
const minMarkerRadius = 3.5;
const touchRadius = 22;
const minTappableSpacing = 16;
const spacingAtMaxZoom = 64;
const spacingAtHighlightZoom = 58;

const spacingSampleCount = 64;
const maxZoomRange = { min: 4, max: 40 };
const minHighlightZoomRatio = 0.4;

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the outline of a space that is drawn as an area, or undefined for one that is a marker. */
export function getArea(space: Space): Point[] | undefined {
  return space.type === 'room' && space.polygon?.length ? space.polygon : undefined;
}

export function getPolygonBounds(polygon: Point[]): Bounds {
  const xs = polygon.map(({ x }) => x);
  const ys = polygon.map(({ y }) => y);
  const minX = Math.min(...xs);
  const minY = Math.min(...ys);
  return { minX, minY, width: Math.max(...xs) - minX, height: Math.max(...ys) - minY };
}

/** Applies the even-odd rule to a ray from `point` to the right. */
export function isPointInPolygon({ x, y }: Point, polygon: Point[]): boolean {
  const crossedEdges = polygon.filter((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    return start.y > y !== end.y > y && x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
  });
  return crossedEdges.length % 2 === 1;
}

/** Returns the median distance to the nearest neighbour over a sample of `points`, or Infinity if there is none. */
function getMedianSpacing(points: Point[]): number {
  const sampleStep = Math.ceil(points.length / spacingSampleCount);
  const distances = points
    .filter((_, index) => index % sampleStep === 0)
    .map((point) => points.reduce((min, other) => Math.min(min, getDistance(point, other) || min), Infinity))
    .sort((first, second) => first - second);
  return distances[Math.floor(distances.length / 2)] ?? Infinity;
}

export function getMarkerSpacing(spaces: Space[]): MarkerSpacing {
  const getTypeSpacing = (type: Space['type']): number =>
    getMedianSpacing(spaces.filter((space) => space.type === type));
  return { room: getTypeSpacing('room'), desk: getTypeSpacing('desk'), locker: getTypeSpacing('locker') };
}

/** Markers have one size on screen, and shrink only as far as needed not to overlap. */
export function getMarkerRadius(screenSpacing: number): number {
  return clamp(screenSpacing * 0.42, minMarkerRadius, maxMarkerRadius);
}

/** Whether a finger can tell markers at this distance on screen apart. */
export function isTappableSpacing(screenSpacing: number): boolean {
  return screenSpacing >= minTappableSpacing;
}

/** Returns a zoom at which even the densest markers are well apart. */
export function getMaxZoom(spacing: MarkerSpacing, bounds: Bounds, size: Size): number {
  const fittedSpacing = Math.min(...Object.values(spacing)) * getScale({ bounds, size }, 1);
  return clamp(spacingAtMaxZoom / fittedSpacing, maxZoomRange.min, maxZoomRange.max);
}

/** Returns a zoom at which a name fits between markers that are `spacing` plan units apart. */
export function getHighlightZoom(spacing: number, frame: PlanFrame): number {
  const zoom = spacingAtHighlightZoom / (spacing * getScale(frame, 1));
  return clamp(zoom, frame.maxZoom * minHighlightZoomRatio, frame.maxZoom);
}

/**
 * Returns the space at `planPoint`: a marker that is hit directly, else the area around the point,
 * else the nearest marker within a fingertip. `scale` is in screen points per plan unit.
 */
export function findSpaceAtPoint(spaces: Space[], planPoint: Point, scale: number): Space | undefined {
  const [nearest] = spaces
    .filter((space) => !getArea(space))
    .map((space) => ({ space, screenDistance: getDistance(space, planPoint) * scale }))
    .filter(({ screenDistance }) => screenDistance <= touchRadius)
    .sort((first, second) => first.screenDistance - second.screenDistance);
  if (nearest && nearest.screenDistance <= maxMarkerRadius) return nearest.space;
  return spaces.find((space) => isPointInPolygon(planPoint, getArea(space) ?? [])) ?? nearest?.space;
}
