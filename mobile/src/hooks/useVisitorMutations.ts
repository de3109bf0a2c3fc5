import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getPreviousStatus, type ReceptionStatus } from '@/lib/visitorStatus';
import { callApi } from '@/services/apiClient';
import { playSuccessHaptic } from '@/services/haptics';
import { showToast, type Toast } from '@/stores/toastStore';
import type { Schemas } from '@/types/api';

import { useIdempotencyKey } from './useIdempotencyKey';
import { cacheVisitor, invalidateVisitors } from './useVisitors';

type Visitor = Schemas['Visitor'];
export type VisitorMutation<Variables = void> = UseMutationResult<Visitor, Error, Variables>;

function useVisitorMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<Visitor>,
  createToast: (visitor: Visitor) => Toast,
): VisitorMutation<Variables> {
  return useMutation({
    mutationFn,
    onSuccess: (visitor) => {
      cacheVisitor(visitor);
      playSuccessHaptic();
      showToast({ tone: 'success', ...createToast(visitor) });
    },
    // A refusal often means that the cached visitor is out of date.
    onError: () => invalidateVisitors(),
    meta: { inlineErrorCodes: ['visit_time_invalid'] },
  });
}

/** Invites to the room booking `bookingId` or, without one, to the building. */
export function useInviteVisitor(
  buildingId: string,
  bookingId?: string,
): VisitorMutation<Schemas['VisitorRequest']> {
  const { t } = useTranslation();
  const { getKey } = useIdempotencyKey();
  return useVisitorMutation<Schemas['VisitorRequest']>(
    (body) =>
      callApi((api) => {
        const header = { 'Idempotency-Key': getKey(body) };
        return bookingId
          ? api.POST('/bookings/{bookingId}/visitors', { params: { header, path: { bookingId } }, body })
          : api.POST('/buildings/{buildingId}/visitors', { params: { header, path: { buildingId } }, body });
      }),
    ({ name, invitationStatus }) => ({
      message: t(
        invitationStatus === 'notSent' ? 'visitors.invite.doneWithoutMail' : 'visitors.invite.done',
        { name },
      ),
    }),
  );
}

export function useRegisterWalkIn(buildingId: string): VisitorMutation<Schemas['WalkInRequest']> {
  const { t } = useTranslation();
  const { getKey } = useIdempotencyKey();
  return useVisitorMutation<Schemas['WalkInRequest']>(
    (body) =>
      callApi((api) =>
        api.POST('/buildings/{buildingId}/walk-ins', {
          params: { header: { 'Idempotency-Key': getKey(body) }, path: { buildingId } },
          body,
        }),
      ),
    ({ name }) => ({ message: t('visitors.statusChanged.arrived', { name }) }),
  );
}

export function useUpdateVisitor(visitorId: string): VisitorMutation<Schemas['VisitorRequest']> {
  const { t } = useTranslation();
  return useVisitorMutation<Schemas['VisitorRequest']>(
    (body) => callApi((api) => api.PATCH('/visitors/{visitorId}', { params: { path: { visitorId } }, body })),
    () => ({ message: t('visitors.edit.done') }),
  );
}

export function useCancelVisitor(visitorId: string): VisitorMutation {
  const { t } = useTranslation();
  return useVisitorMutation(
    () => callApi((api) => api.POST('/visitors/{visitorId}/cancel', { params: { path: { visitorId } } })),
    ({ name }) => ({ message: t('visitors.statusChanged.cancelled', { name }) }),
  );
}

function putVisitorStatus(visitorId: string, status: ReceptionStatus): Promise<Visitor> {
  return callApi((api) =>
    api.PUT('/visitors/{visitorId}/status', { params: { path: { visitorId } }, body: { status } }),
  );
}

/** The variable is the status to return to. */
export function useUndoVisitorStatus(visitorId: string): VisitorMutation<ReceptionStatus> {
  const { t } = useTranslation();
  return useVisitorMutation<ReceptionStatus>(
    (status) => putVisitorStatus(visitorId, status),
    ({ name, status }) => ({ message: t(`visitors.statusChanged.${status}`, { name }) }),
  );
}

/** Marks an arrival or a departure. Its toast offers to undo that. */
export function useMarkVisitor(visitorId: string): VisitorMutation<'arrived' | 'left'> {
  const { t } = useTranslation();
  const { mutate: undoStatus } = useUndoVisitorStatus(visitorId);
  return useVisitorMutation<'arrived' | 'left'>(
    (status) => putVisitorStatus(visitorId, status),
    ({ name, status }) => ({
      message: t(`visitors.statusChanged.${status}`, { name }),
      action: { label: t('visitors.undo'), onPress: () => undoStatus(getPreviousStatus(status)) },
    }),
  );
}
