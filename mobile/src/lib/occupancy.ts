import type { Schemas } from '@/types/api';

const countedSpaceTypes = ['desk', 'room'] as const;
export const countedStatuses = ['occupied', 'booked', 'free'] as const;

export interface OccupancyTotals extends Record<(typeof countedStatuses)[number], number> {
  type: (typeof countedSpaceTypes)[number];
  /** Occupied or booked. */
  takenCount: number;
  spaceCount: number;
}

/** Adds up `counts` per type of space, leaving out a type without spaces. */
export function getOccupancyTotals(counts: Schemas['OccupancyCounts'][]): OccupancyTotals[] {
  return countedSpaceTypes
    .map((type) => {
      const countsOfType = counts.filter((item) => item.type === type);
      const [occupied = 0, booked = 0, free = 0] = countedStatuses.map((status) =>
        countsOfType.reduce((sum, item) => sum + item[`${status}Count`], 0),
      );
      const takenCount = occupied + booked;
      return { type, occupied, booked, free, takenCount, spaceCount: takenCount + free };
    })
    .filter(({ spaceCount }) => spaceCount > 0);
}
