import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Everything that the app has stored on the device, as one text. */
export async function readStorage(): Promise<string> {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
}

/** The cache is saved at most once a second, so a test waits for that before it closes the app. */
export async function waitForStoredText(text: string): Promise<void> {
  await waitFor(async () => expect(await readStorage()).toContain(text));
}
