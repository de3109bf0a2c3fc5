import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import { callApi } from '@/services/apiClient';
import { queryClient } from '@/services/queryClient';
import { showToast } from '@/stores/toastStore';

const calendarFeedQueryKey = ['calendarFeed'];

export function useIsCalendarFeedActive(): UseQueryResult<boolean> {
  return useQuery({
    queryKey: calendarFeedQueryKey,
    queryFn: async () => (await callApi((api) => api.GET('/me/calendar-feed'))).active,
    meta: { persist: true },
  });
}

/** Revokes the previous address. The result is the new one's server-relative path. */
export function useCreateCalendarFeed(): UseMutationResult<string, Error, void> {
  return useMutation({
    mutationFn: async () => (await callApi((api) => api.POST('/me/calendar-feed'))).url,
    onSuccess: () => queryClient.setQueryData(calendarFeedQueryKey, true),
    // The result is a secret.
    gcTime: 0,
  });
}

export function useRevokeCalendarFeed(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      await callApi((api) => api.DELETE('/me/calendar-feed'));
    },
    onSuccess: () => {
      queryClient.setQueryData(calendarFeedQueryKey, false);
      showToast({ message: i18n.t('calendar.revoke.done'), tone: 'success' });
    },
  });
}
