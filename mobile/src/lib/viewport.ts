import type { Schemas } from '@/types/api';

// The functions are worklets because gestures call them on the UI thread.

export type Point = Schemas['Point'];
export type Bounds = Schemas['ViewBox'];

export interface Size {
  width: number;
  height: number;
}

/** The visible part of a plan. The centre is in plan units; at zoom 1 the whole plan fits. */
export interface Viewport {
  centerX: number;
  centerY: number;
  zoom: number;
}

/** A plan and the view that shows it. */
export interface PlanFrame {
  bounds: Bounds;
  size: Size;
  maxZoom: number;
}

/** How far, in points, the edge of a zoomed plan can move into the view. */
const edgeMargin = 32;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Returns the screen points per plan unit at `zoom`. */
export function getScale({ bounds, size }: Pick<PlanFrame, 'bounds' | 'size'>, zoom: number): number {
  'worklet';
  return zoom * Math.min(size.width / bounds.width, size.height / bounds.height);
}

export function getFittedViewport(bounds: Bounds): Viewport {
  'worklet';
  return { centerX: bounds.minX + bounds.width / 2, centerY: bounds.minY + bounds.height / 2, zoom: 1 };
}

/** Limits the zoom and keeps the plan in view. */
export function clampViewport(viewport: Viewport, frame: PlanFrame): Viewport {
  'worklet';
  const zoom = clamp(viewport.zoom, 1, frame.maxZoom);
  const scale = getScale(frame, zoom);
  const margin = edgeMargin * Math.min(1, zoom - 1);
  const rangeX = Math.max(0, frame.bounds.width / 2 - (frame.size.width / 2 - margin) / scale);
  const rangeY = Math.max(0, frame.bounds.height / 2 - (frame.size.height / 2 - margin) / scale);
  const { centerX, centerY } = getFittedViewport(frame.bounds);
  return {
    centerX: clamp(viewport.centerX, centerX - rangeX, centerX + rangeX),
    centerY: clamp(viewport.centerY, centerY - rangeY, centerY + rangeY),
    zoom,
  };
}

export function toScreenPoint(planPoint: Point, viewport: Viewport, frame: PlanFrame): Point {
  'worklet';
  const scale = getScale(frame, viewport.zoom);
  return {
    x: (planPoint.x - viewport.centerX) * scale + frame.size.width / 2,
    y: (planPoint.y - viewport.centerY) * scale + frame.size.height / 2,
  };
}

export function toPlanPoint(screenPoint: Point, viewport: Viewport, frame: PlanFrame): Point {
  'worklet';
  const scale = getScale(frame, viewport.zoom);
  return {
    x: (screenPoint.x - frame.size.width / 2) / scale + viewport.centerX,
    y: (screenPoint.y - frame.size.height / 2) / scale + viewport.centerY,
  };
}

/** Moves the plan by `offset` screen points. */
export function panViewport(viewport: Viewport, offset: Point, frame: PlanFrame): Viewport {
  'worklet';
  const scale = getScale(frame, viewport.zoom);
  const centerX = viewport.centerX - offset.x / scale;
  const centerY = viewport.centerY - offset.y / scale;
  return clampViewport({ centerX, centerY, zoom: viewport.zoom }, frame);
}

/** Multiplies the zoom by `factor` and keeps the plan fixed under the screen point `focus`. */
export function zoomViewport(viewport: Viewport, factor: number, focus: Point, frame: PlanFrame): Viewport {
  'worklet';
  const zoom = clamp(viewport.zoom * factor, 1, frame.maxZoom);
  const { x, y } = toPlanPoint(focus, viewport, frame);
  const ratio = viewport.zoom / zoom;
  return clampViewport(
    { centerX: x + (viewport.centerX - x) * ratio, centerY: y + (viewport.centerY - y) * ratio, zoom },
    frame,
  );
}

/** Returns the view transform that makes a drawing of viewport `source` look like one of `target`. */
export function getViewportTransform(
  source: Viewport,
  target: Viewport,
  frame: PlanFrame,
): [{ translateX: number }, { translateY: number }, { scale: number }] {
  'worklet';
  const scale = getScale(frame, target.zoom);
  return [
    { translateX: (source.centerX - target.centerX) * scale },
    { translateY: (source.centerY - target.centerY) * scale },
    { scale: target.zoom / source.zoom },
  ];
}

export function formatViewBox(viewport: Viewport, frame: PlanFrame): string {
  const scale = getScale(frame, viewport.zoom);
  const { x, y } = toPlanPoint({ x: 0, y: 0 }, viewport, frame);
  return `${x} ${y} ${frame.size.width / scale} ${frame.size.height / scale}`;
}
