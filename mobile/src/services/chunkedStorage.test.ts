import AsyncStorage from '@react-native-async-storage/async-storage';

import { chunkedStorage, maxChunkLength } from './chunkedStorage';

const largeValue = 'x'.repeat(2 * maxChunkLength + 1);

afterEach(() => AsyncStorage.clear());

describe('chunkedStorage', () => {
  it('returns null for a missing key', async () => {
    expect(await chunkedStorage.getItem('cache')).toBeNull();
  });

  it('restores a value that spans several rows', async () => {
    await chunkedStorage.setItem('cache', largeValue);

    expect(await AsyncStorage.getAllKeys()).toHaveLength(4);
    expect(await chunkedStorage.getItem('cache')).toBe(largeValue);
  });

  it('keeps a surrogate pair in one row', async () => {
    await chunkedStorage.setItem('cache', `${'x'.repeat(maxChunkLength - 1)}🎉`);

    expect(await AsyncStorage.getItem('cache/1')).toBe('🎉');
  });

  it('removes the surplus rows when a value shrinks', async () => {
    await chunkedStorage.setItem('cache', largeValue);

    await chunkedStorage.setItem('cache', 'small');

    expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual(['cache', 'cache/0']);
  });

  it('removes only the rows of its key', async () => {
    await AsyncStorage.setItem('cacheSettings', 'other');
    await chunkedStorage.setItem('cache', largeValue);

    await chunkedStorage.removeItem('cache');

    expect(await AsyncStorage.getAllKeys()).toEqual(['cacheSettings']);
  });
});
