import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/i18n/languages';
import { callApi } from '@/services/apiClient';
import { queryClient } from '@/services/queryClient';
import type { Schemas } from '@/types/api';

import { useIsOnline } from './useIsOnline';
import { meQuery, useMe } from './useMe';

type UserChanges = Partial<Pick<Schemas['User'], 'shareLocation' | 'reminderMinutes' | 'language'>>;

async function updateMe(changes: UserChanges): Promise<void> {
  await callApi((api) => api.PATCH('/me', { body: changes }));
  // The whole reply could undo a change of another field that was saved at the same time.
  queryClient.setQueryData(meQuery.queryKey, (user) => user && { ...user, ...changes });
}

export function useUpdateMe(): UseMutationResult<void, Error, UserChanges> {
  return useMutation({ mutationFn: updateMe, scope: { id: 'updateMe' } });
}

/** One preference of the user and its setter. A new value shows while it is being saved. */
export function useUserPreference<Name extends keyof UserChanges>(
  name: Name,
): [UserChanges[Name], (value: UserChanges[Name]) => void] {
  const user: UserChanges | undefined = useMe().data;
  const { mutate, isPending, variables } = useUpdateMe();
  return [(isPending ? variables : user)?.[name], (value) => mutate({ [name]: value })];
}

/** Gives the server the app's language, for mail and pushes. */
export function useLanguageSync(): void {
  const language = useTranslation().i18n.language as Language;
  const { data: user, dataUpdatedAt } = useMe();
  const isOnline = useIsOnline();
  const isOutdated = user !== undefined && user.language !== language;

  useEffect(() => {
    // The user did not ask for this write, so a failure is silent. The next refetch repeats it.
    if (isOutdated && isOnline) updateMe({ language }).catch(() => undefined);
  }, [language, isOutdated, isOnline, dataUpdatedAt]);
}
