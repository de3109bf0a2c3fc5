import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import { callApi } from '@/services/apiClient';
import type { PickedPhoto } from '@/services/device/photoPicker';
import { queryClient } from '@/services/queryClient';
import { showToast } from '@/stores/toastStore';
import type { Schemas } from '@/types/api';

import { useIdempotencyKey } from './useIdempotencyKey';

/** What a photo shows. */
export type PhotoSubject = { spaceId: string } | { departmentId: string };

const photosQueryKey = ['photos'];
/** The server's read timeout, in which 1 MB arrives at 70 kbit/s. */
const uploadTimeoutMs = 120_000;

function refetchPhotos(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: photosQueryKey });
}

export function usePhotos(subject: PhotoSubject): UseQueryResult<Schemas['Photo'][]> {
  return useQuery({
    queryKey: [...photosQueryKey, subject],
    queryFn: async () => {
      const { items } = await callApi((api) =>
        'spaceId' in subject
          ? api.GET('/spaces/{spaceId}/photos', { params: { path: subject } })
          : api.GET('/departments/{departmentId}/photos', { params: { path: subject } }),
      );
      return items;
    },
    meta: { persist: true, refetchOn: [{ type: 'photosChanged' }] },
  });
}

/** For managers: the organisation's photos, newest first, hidden ones included. */
export function useRecentPhotos(): UseInfiniteQueryResult<Schemas['RecentPhoto'][]> {
  return useInfiniteQuery({
    queryKey: [...photosQueryKey, 'recent'],
    queryFn: ({ pageParam: beforeId }) =>
      callApi((api) => api.GET('/photos', { params: { query: { beforeId } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ items }) => items.at(-1)?.photo.id,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    meta: { refetchOn: [{ type: 'photosChanged' }] },
  });
}

export function useUploadPhoto(
  subject: PhotoSubject,
): UseMutationResult<Schemas['Photo'], Error, PickedPhoto> {
  const { getKey } = useIdempotencyKey();
  return useMutation({
    mutationFn: ({ uri, file }) => {
      const header = { 'Idempotency-Key': getKey({ uri }) };
      const form = new FormData();
      form.append('photo', file);
      // The generated types describe a file as a string, so the serializer supplies the real body.
      const options = { body: { photo: '' }, bodySerializer: () => form };
      return callApi(
        (api) =>
          'spaceId' in subject
            ? api.POST('/spaces/{spaceId}/photos', { params: { path: subject, header }, ...options })
            : api.POST('/departments/{departmentId}/photos', {
                params: { path: subject, header },
                ...options,
              }),
        uploadTimeoutMs,
      );
    },
    onSuccess: () => showToast({ message: i18n.t('photos.add.done'), tone: 'success' }),
    onSettled: () => void refetchPhotos(),
  });
}

export function useDeletePhoto(photoId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      await callApi((api) => api.DELETE('/photos/{photoId}', { params: { path: { photoId } } }));
    },
    onSuccess: () => showToast({ message: i18n.t('photos.delete.done'), tone: 'success' }),
    onSettled: () => void refetchPhotos(),
  });
}

/** For managers. */
export function useSetPhotoHidden(): UseMutationResult<
  Schemas['Photo'],
  Error,
  { photoId: string; hidden: boolean }
> {
  return useMutation({
    mutationFn: ({ photoId, hidden }) =>
      callApi((api) => api.PATCH('/photos/{photoId}', { params: { path: { photoId } }, body: { hidden } })),
    onSuccess: async ({ hidden }) => {
      await refetchPhotos();
      showToast({ message: i18n.t(hidden ? 'photos.hide.done' : 'photos.unhide.done'), tone: 'success' });
    },
  });
}
