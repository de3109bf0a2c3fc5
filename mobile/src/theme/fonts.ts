import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';

import { fontFamilies } from './tokens';

export const fontSources = {
  [fontFamilies.regular]: DMSans_400Regular,
  [fontFamilies.medium]: DMSans_500Medium,
  [fontFamilies.semibold]: DMSans_600SemiBold,
  [fontFamilies.bold]: DMSans_700Bold,
};
