import { usePreferencesStore } from '@/stores/preferencesStore';
import type { Schemas } from '@/types/api';

import { useBuildings } from './useBuildings';

/** The building chosen in the top bar, or else the first. Undefined until the buildings have loaded. */
export function useCurrentBuilding(): Schemas['Building'] | undefined {
  const { data: buildings } = useBuildings();
  const buildingId = usePreferencesStore((state) => state.buildingId);
  return buildings?.find(({ id }) => id === buildingId) ?? buildings?.[0];
}
