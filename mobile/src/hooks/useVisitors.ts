import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/services/apiClient';
import { invalidateByEvents } from '@/services/eventInvalidation';
import { queryClient } from '@/services/queryClient';
import type { Schemas } from '@/types/api';

type Visitor = Schemas['Visitor'];

const visitorsChangedEvent = { type: 'visitorsChanged' } as const;
const listQueryKey = ['visitors'];
/** No event announces a released room or the start of a new day. */
const listRefetchIntervalMs = 60_000;

const listOptions = {
  refetchInterval: listRefetchIntervalMs,
  // Who is on site must be readable without a network, as in an evacuation.
  meta: { persist: true, refetchOn: [visitorsChangedEvent] },
};

/** The user's visitors from today on, by time. */
export function useOwnVisitors(): UseQueryResult<Visitor[]> {
  return useQuery({
    ...listOptions,
    queryKey: [...listQueryKey, 'own'],
    queryFn: async () => (await callApi((api) => api.GET('/visitors'))).items,
  });
}

/** For managers: today's visitors and everyone on site. It does not load without a `buildingId`. */
export function useBuildingVisitors(buildingId: string | undefined): UseQueryResult<Visitor[]> {
  return useQuery({
    ...listOptions,
    queryKey: [...listQueryKey, 'building', buildingId],
    queryFn: buildingId
      ? async () => {
          const params = { path: { buildingId } };
          return (await callApi((api) => api.GET('/buildings/{buildingId}/visitors', { params }))).items;
        }
      : skipToken,
  });
}

export function useVisitor(visitorId: string): UseQueryResult<Visitor> {
  return useQuery({
    queryKey: ['visitor', visitorId],
    queryFn: () => callApi((api) => api.GET('/visitors/{visitorId}', { params: { path: { visitorId } } })),
    // A list's copy shows at once, offline too, and counts as stale.
    initialData: () =>
      queryClient
        .getQueriesData<Visitor[]>({ queryKey: listQueryKey })
        .flatMap(([, visitors]) => visitors ?? [])
        .find(({ id }) => id === visitorId),
    initialDataUpdatedAt: 0,
    meta: { refetchOn: [visitorsChangedEvent, { type: 'bookingChanged' }] },
  });
}

/** The people whom the user has registered before, latest first. */
export function useVisitorContacts(): UseQueryResult<Schemas['VisitorContact'][]> {
  return useQuery({
    queryKey: ['visitorContacts'],
    queryFn: async () => (await callApi((api) => api.GET('/visitor-contacts'))).items,
    meta: { refetchOn: [visitorsChangedEvent] },
  });
}

export function useHostSearch(text: string): UseQueryResult<Schemas['VisitorHost'][]> {
  return useQuery({
    queryKey: ['visitorHosts', text],
    queryFn: async () =>
      (await callApi((api) => api.GET('/visitor-hosts', { params: { query: { q: text } } }))).items,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Refetches everything that shows a visitor, and the booking `bookingId`. */
export function invalidateVisitors(bookingId?: string): void {
  const bookingEvents = bookingId ? [{ type: 'bookingChanged', bookingId } as const] : [];
  void invalidateByEvents(visitorsChangedEvent, ...bookingEvents);
}

/** Shows a visitor that the server returned, without waiting for the refetch. */
export function cacheVisitor(visitor: Visitor): void {
  queryClient.setQueryData(['visitor', visitor.id], visitor);
  queryClient.setQueriesData<Visitor[]>({ queryKey: listQueryKey }, (visitors) =>
    visitors?.map((cached) => (cached.id === visitor.id ? visitor : cached)),
  );
  invalidateVisitors(visitor.bookingId);
}
