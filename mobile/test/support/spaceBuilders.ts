import type { Schemas } from '@/types/api';

export function buildSpace(overrides: Partial<Schemas['Space']> = {}): Schemas['Space'] {
  return {
    id: 'space',
    floorId: 'floor',
    type: 'desk',
    name: 'Desk',
    capacity: 1,
    equipment: [],
    x: 0,
    y: 0,
    bookable: true,
    ...overrides,
  };
}

/** A square room with its corner at the origin. */
export function buildRoom(sideLength: number): Schemas['Space'] {
  const polygon = [
    { x: 0, y: 0 },
    { x: sideLength, y: 0 },
    { x: sideLength, y: sideLength },
    { x: 0, y: sideLength },
  ];
  return buildSpace({ id: 'room', type: 'room', x: sideLength / 2, y: sideLength / 2, polygon });
}

/** Desks at the centres of the cells of a grid whose cells have sides of `spacing`. */
export function buildDeskGrid(columnCount: number, rowCount: number, spacing: number): Schemas['Space'][] {
  return Array.from({ length: columnCount * rowCount }, (_, index) =>
    buildSpace({
      id: `desk-${index}`,
      x: ((index % columnCount) + 0.5) * spacing,
      y: (Math.floor(index / columnCount) + 0.5) * spacing,
    }),
  );
}
