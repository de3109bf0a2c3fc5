import { QueryClient, useQuery } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { useLoadError } from './useLoadError';

it("does not report one query's error while the next query loads", async () => {
  const client = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  const error = new Error('floor "first" failed to load');
  const fetchFloor = (floorId: string) =>
    floorId === 'first' ? Promise.reject(error) : new Promise(() => {});
  const { result, rerender } = renderHook(
    (floorId: string) =>
      useLoadError(useQuery({ queryKey: [floorId], queryFn: () => fetchFloor(floorId) }, client)),
    { initialProps: 'first' },
  );
  await waitFor(() => expect(result.current.error).toBe(error));

  rerender('second');

  expect(result.current.error).toBeNull();
});
