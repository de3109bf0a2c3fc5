import {
  formatViewBox,
  getFittedViewport,
  getViewportTransform,
  panViewport,
  toPlanPoint,
  toScreenPoint,
  zoomViewport,
} from './viewport';

const frame = {
  bounds: { minX: -100, minY: 0, width: 200, height: 100 },
  size: { width: 400, height: 400 },
  maxZoom: 8,
};
const fitted = getFittedViewport(frame.bounds);
const zoomed = { ...fitted, zoom: 4 };

it('fits and centres the whole plan at zoom 1', () => {
  expect(formatViewBox(fitted, frame)).toBe('-100 -50 200 200');
});

it('converts between plan and screen points', () => {
  expect(toScreenPoint({ x: 10, y: 40 }, zoomed, frame)).toEqual({ x: 280, y: 120 });
  expect(toPlanPoint({ x: 280, y: 120 }, zoomed, frame)).toEqual({ x: 10, y: 40 });
});

it('moves the plan with the finger', () => {
  expect(panViewport(zoomed, { x: 80, y: -40 }, frame)).toEqual({ centerX: -10, centerY: 55, zoom: 4 });
});

it('does not move a plan that fits', () => {
  expect(panViewport(fitted, { x: 80, y: 80 }, frame)).toEqual(fitted);
});

it('stops when the edge of the plan is in view', () => {
  const viewport = panViewport(zoomed, { x: 9000, y: 9000 }, frame);

  expect(toScreenPoint({ x: -100, y: 0 }, viewport, frame)).toEqual({ x: 32, y: 32 });
});

it('keeps the point under the fingers fixed while zooming', () => {
  const focus = { x: 300, y: 150 };

  const viewport = zoomViewport(zoomed, 2, focus, frame);

  expect(toPlanPoint(focus, viewport, frame)).toEqual(toPlanPoint(focus, zoomed, frame));
});

it.each([
  [100, 8],
  [0.01, 1],
])('limits a zoom by %d to %d', (factor, expected) => {
  expect(zoomViewport(zoomed, factor, { x: 0, y: 0 }, frame).zoom).toBe(expected);
});

it('transforms a drawing of one viewport into another', () => {
  const target = { centerX: 10, centerY: 45, zoom: 8 };

  expect(getViewportTransform(zoomed, target, frame)).toEqual([
    { translateX: -160 },
    { translateY: 80 },
    { scale: 2 },
  ]);
});
