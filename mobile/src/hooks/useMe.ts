import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/services/apiClient';
import { meQueryKey } from '@/services/queryClient';
import type { Schemas } from '@/types/api';

interface Licences {
  canBookRooms: boolean;
  /** Also covers lockers. */
  canBookDesks: boolean;
  canBook: (type: Schemas['SpaceType']) => boolean;
}

export const meQuery = queryOptions({
  queryKey: meQueryKey,
  queryFn: () => callApi((api) => api.GET('/me')),
  meta: { persist: true },
});

/** The signed-in user. Screens under `(app)` render only once `data` is present. */
export function useMe(): UseQueryResult<Schemas['User']> {
  return useQuery(meQuery);
}

export function useLicences(): Licences {
  const organisation = useMe().data?.organisation;
  const canBookRooms = organisation?.licenceRoom ?? false;
  const canBookDesks = organisation?.licenceDesk ?? false;
  return { canBookRooms, canBookDesks, canBook: (type) => (type === 'room' ? canBookRooms : canBookDesks) };
}

export function useIsManager(): boolean {
  return useMe().data?.role === 'manager';
}
