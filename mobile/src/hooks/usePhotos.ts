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
import { queryClient } from '@/services/queryClient';
import { showToast } from '@/stores/toastStore';
import type { Schemas } from '@/types/api';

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
    // No event announces that a manager has hidden a photo.
    staleTime: 0,
    meta: { persist: true },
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
  });
}

export function useUploadPhoto(subject: PhotoSubject): UseMutationResult<Schemas['Photo'], Error, Blob> {
  return useMutation({
    mutationFn: (file) => {
      const form = new FormData();
      form.append('photo', file);
      // The generated types describe a file as a string, so the serializer supplies the real body.
      const options = { body: { photo: '' }, bodySerializer: () => form };
      return callApi(
        (api) =>
          'spaceId' in subject
            ? api.POST('/spaces/{spaceId}/photos', { params: { path: subject }, ...options })
            : api.POST('/departments/{departmentId}/photos', { params: { path: subject }, ...options }),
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
