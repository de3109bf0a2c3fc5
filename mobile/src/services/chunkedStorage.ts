import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read a row above 2 MB, and one UTF-16 code unit takes at most 3 bytes. */
export const maxChunkLength = 500_000;

function getChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${key}/${index}`);
}

async function readChunkKeys(key: string): Promise<string[]> {
  return getChunkKeys(key, Number(await AsyncStorage.getItem(key)));
}

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    const lastIndex = start + maxChunkLength - 1;
    // Half a surrogate pair does not survive the conversion to UTF-8.
    const end = (value.codePointAt(lastIndex) ?? 0) > 0xffff ? lastIndex : lastIndex + 1;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

/** AsyncStorage for large values: `key` holds the chunk count, and `key/INDEX` each chunk. */
export const chunkedStorage = {
  async getItem(key: string): Promise<string | null> {
    const chunkKeys = await readChunkKeys(key);
    if (chunkKeys.length === 0) return null;
    const entries = await AsyncStorage.multiGet(chunkKeys);
    return entries.map(([, chunk]) => chunk).join('');
  },

  async setItem(key: string, value: string): Promise<void> {
    const chunks = splitIntoChunks(value);
    const entries = chunks.map((chunk, index): [string, string] => [`${key}/${index}`, chunk]);
    await AsyncStorage.multiSet([...entries, [key, String(chunks.length)]]);
    await removeKeysExcept(key, [key, ...getChunkKeys(key, chunks.length)]);
  },

  removeItem: (key: string): Promise<void> => removeKeysExcept(key, []),
};

async function removeKeysExcept(key: string, retainedKeys: string[]): Promise<void> {
  const obsoleteKeys = (await AsyncStorage.getAllKeys()).filter(
    (storedKey) =>
      (storedKey === key || storedKey.startsWith(`${key}/`)) && !retainedKeys.includes(storedKey),
  );
  if (obsoleteKeys.length > 0) await AsyncStorage.multiRemove(obsoleteKeys);
}
