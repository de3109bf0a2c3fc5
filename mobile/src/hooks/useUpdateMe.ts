import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { callApi } from '@/services/apiClient';
import { meQueryKey, queryClient } from '@/services/queryClient';
import type { Schemas } from '@/types/api';

export type UserChanges = Partial<Pick<Schemas['User'], 'shareLocation' | 'reminderMinutes' | 'language'>>;

export function useUpdateMe(): UseMutationResult<Schemas['User'], Error, UserChanges> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.PATCH('/me', { body })),
    onSuccess: (user) => queryClient.setQueryData(meQueryKey, user),
  });
}
