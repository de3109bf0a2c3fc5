import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from '@/components/navigation/useStackOptions';

export const unstable_settings = { anchor: 'sign-in' };

export default function AuthLayout(): ReactElement {
  return <Stack screenOptions={useStackOptions()} />;
}
