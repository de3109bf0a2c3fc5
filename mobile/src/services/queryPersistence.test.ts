import { startSession } from '@/stores/sessionStore';

import { chunkedStorage } from './chunkedStorage';
import { queryClient } from './queryClient';
import { persistQueryCache } from './queryPersistence';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

it('drops a delayed save once persisting has stopped', async () => {
  startSession({ serverUrl: 'https://office.example.org', token: 'token', userId: 'user' });
  const stopPersisting = persistQueryCache();
  await queryClient.prefetchQuery({ queryKey: ['bookings'], queryFn: () => [], meta: { persist: true } });
  await jest.advanceTimersByTimeAsync(10);
  queryClient.setQueryData(['bookings'], ['Salary review']);

  stopPersisting();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await chunkedStorage.getItem('queryCache')).not.toContain('Salary review');
});
