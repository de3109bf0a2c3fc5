import type { Schemas } from '@/types/api';

export interface SpaceFilters {
  type: Schemas['SpaceType'] | null;
  minCapacity: number;
  /** A space must have all of these. */
  equipment: string[];
}

export const capacityOptions = [1, 2, 4, 6, 8, 12, 20];

export const emptySpaceFilters: SpaceFilters = { type: null, minCapacity: 1, equipment: [] };

export function matchesFilters(space: Schemas['Space'], filters: SpaceFilters): boolean {
  return (
    (filters.type === null || space.type === filters.type) &&
    space.capacity >= filters.minCapacity &&
    filters.equipment.every((item) => space.equipment.includes(item))
  );
}

/** Returns each kind of equipment in `spaces` once, sorted. */
export function listEquipment(spaces: Pick<Schemas['Space'], 'equipment'>[]): string[] {
  return [...new Set(spaces.flatMap((space) => space.equipment))].sort();
}
