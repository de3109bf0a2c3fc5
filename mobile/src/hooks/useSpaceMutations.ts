import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/services/apiClient';
import { invalidateByEvents } from '@/services/eventInvalidation';
import { showToast } from '@/stores/toastStore';
import type { Schemas } from '@/types/api';

/** For managers. The variable is true to close `space` and false to reopen it. */
export function useSetSpaceClosed({
  id: spaceId,
  floorId,
}: Schemas['Space']): UseMutationResult<Schemas['Space'], Error, boolean> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (closed) =>
      callApi((api) =>
        api.PUT('/spaces/{spaceId}/closed', { params: { path: { spaceId } }, body: { closed } }),
      ),
    onSuccess: ({ name, closed }) =>
      showToast({
        message: t(closed ? 'spaceManagement.close.done' : 'spaceManagement.reopen.done', { name }),
        tone: 'success',
      }),
    onSettled: () =>
      void invalidateByEvents({ type: 'spacesChanged', floorId }, { type: 'floorChanged', floorId }),
  });
}
