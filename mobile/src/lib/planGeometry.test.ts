import { buildDeskGrid, buildRoom, buildSpace } from '../../test/support/spaceBuilders';
import {
  findSpaceAtPoint,
  getHighlightZoom,
  getMarkerSpacing,
  getMaxZoom,
  isPointInPolygon,
} from './planGeometry';

describe('findSpaceAtPoint', () => {
  const room = buildRoom(100);
  const deskInRoom = buildSpace({ id: 'inside', x: 20, y: 20 });
  const leftDesk = buildSpace({ id: 'left', x: 110, y: 50 });
  const rightDesk = buildSpace({ id: 'right', x: 140, y: 50 });
  const spaces = [room, deskInRoom, leftDesk, rightDesk];

  it.each([
    ['a room anywhere in its area', { x: 95, y: 5 }, room],
    ['a marker on top of a room', { x: 25, y: 20 }, deskInRoom],
    ['a room rather than a marker beside it', { x: 95, y: 50 }, room],
    ['the nearer of two markers', { x: 126, y: 50 }, rightDesk],
    ['nothing beyond a fingertip', { x: 163, y: 50 }, undefined],
  ])('finds %s', (_name, point, expected) => {
    expect(findSpaceAtPoint(spaces, point, 1)).toBe(expected);
  });

  it('measures the fingertip on screen', () => {
    expect(findSpaceAtPoint([rightDesk], { x: 340, y: 50 }, 0.1)).toBe(rightDesk);
  });
});

it('excludes the notch of a concave polygon', () => {
  const polygon = [
    { x: 0, y: 0 },
    { x: 5, y: 0 },
    { x: 5, y: 5 },
    { x: 10, y: 5 },
    { x: 10, y: 10 },
    { x: 0, y: 10 },
  ];

  expect(isPointInPolygon({ x: 7, y: 2 }, polygon)).toBe(false);
  expect(isPointInPolygon({ x: 7, y: 7 }, polygon)).toBe(true);
});

it('measures the spacing of each type separately', () => {
  const lockers = buildDeskGrid(3, 1, 5).map((space) => ({ ...space, type: 'locker' as const }));

  expect(getMarkerSpacing([...buildDeskGrid(4, 4, 30), ...lockers])).toEqual({
    room: Infinity,
    desk: 30,
    locker: 5,
  });
});

it('allows enough zoom to separate dense markers', () => {
  const spacing = { room: Infinity, desk: 4, locker: Infinity };
  const size = { width: 400, height: 400 };

  expect(getMaxZoom(spacing, { minX: 0, minY: 0, ...size }, size)).toBe(16);
});

it('zooms in on a highlighted marker until its name fits between dense markers', () => {
  const size = { width: 400, height: 400 };
  const frame = { bounds: { minX: 0, minY: 0, ...size }, size, maxZoom: 16 };

  expect(getHighlightZoom(4, frame)).toBe(14.5);
});
