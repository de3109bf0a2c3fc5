import type { Schemas } from '@/types/api';

import { buildDeskGrid, buildRoom } from '../../test/support/spaceBuilders';
import { getMarkerSpacing } from './planGeometry';
import { getDepartmentLabelBounds, getPlanLayout } from './planLayout';
import { getFittedViewport } from './viewport';

/** Lays out free `spaces` of a square plan in a view of 400 by 400 points. */
function getLayout(spaces: Schemas['Space'][], planWidth: number, zoom = 1) {
  const bounds = { minX: 0, minY: 0, width: planWidth, height: planWidth };
  const states = spaces.map((space) => ({ space, status: 'free' as const }));
  const frame = { bounds, size: { width: 400, height: 400 }, maxZoom: 8 };
  return getPlanLayout(states, getMarkerSpacing(spaces), { ...getFittedViewport(bounds), zoom }, frame);
}

it('draws the same markers for a viewBox 40 wide and 40,000 wide', () => {
  const smallLayout = getLayout(buildDeskGrid(4, 4, 10), 40);
  const largeLayout = getLayout(buildDeskGrid(4, 4, 10_000), 40_000);

  expect(smallLayout.markerBatches).toMatchObject([{ radius: 10 }]);
  expect(largeLayout).toEqual(smallLayout);
});

it('keeps the size of markers when zoomed in', () => {
  expect(getLayout(buildDeskGrid(4, 4, 100), 400, 3).markerBatches).toMatchObject([{ radius: 10 }]);
});

it('draws 1,000 desks as one batch of markers that do not overlap', () => {
  const { markerBatches } = getLayout(buildDeskGrid(40, 25, 10), 400);

  expect(markerBatches).toHaveLength(1);
  expect(markerBatches[0]?.centers).toHaveLength(1000);
  expect(markerBatches[0]?.radius).toBeLessThan(5);
});

it('leaves out markers beyond the view', () => {
  expect(getLayout(buildDeskGrid(4, 4, 100), 400, 2).markerBatches[0]?.centers).toHaveLength(4);
});

it('labels a room that is large enough', () => {
  expect(getLayout([buildRoom(100)], 400)).toMatchObject({
    areas: [{ labelBounds: { minX: 0, minY: 0, width: 100, height: 100 } }],
    markerBatches: [],
  });
});

it('gives a room that is too small for a label a marker', () => {
  expect(getLayout([buildRoom(30)], 400)).toMatchObject({
    areas: [{ labelBounds: undefined }],
    markerBatches: [{ type: 'room', centers: [{ x: 15, y: 15 }] }],
  });
});

it.each([
  ['inside its area', 60, 4],
  ['above a marker near the top', 20, -6],
  ['nowhere if a marker is on the edge', 2, undefined],
])('labels a department %s', (_name, markerY, expectedTop) => {
  const batch = {
    status: 'free' as const,
    type: 'desk' as const,
    radius: 10,
    centers: [{ x: 30, y: markerY }],
  };

  expect(getDepartmentLabelBounds(buildRoom(100).polygon ?? [], [batch])?.minY).toBe(expectedTop);
});
