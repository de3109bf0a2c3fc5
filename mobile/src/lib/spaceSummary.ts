import type { Schemas } from '@/types/api';

export function toSpaceSummary(
  { id, type, name, capacity, bookable, departmentId }: Schemas['Space'],
  floor: Schemas['Floor'],
  building: Schemas['Building'],
): Schemas['SpaceSummary'] {
  return {
    id,
    type,
    name,
    capacity,
    bookable,
    departmentName: floor.departments.find((department) => department.id === departmentId)?.name,
    floorId: floor.id,
    floorName: floor.name,
    buildingId: building.id,
    buildingName: building.name,
    timezone: building.timezone,
  };
}
