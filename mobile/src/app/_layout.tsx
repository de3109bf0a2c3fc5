import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CrashBoundary } from '@/components/crash/CrashBoundary';
import { useStackOptions } from '@/components/navigation/useStackOptions';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { useStartup } from '@/hooks/useStartup';
import { I18nProvider } from '@/i18n/I18nProvider';
import { queryClient } from '@/services/queryClient';
import { useSessionStore } from '@/stores/sessionStore';
import { ThemeProvider } from '@/theme/ThemeProvider';

function RootStack(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const stackOptions = useStackOptions();

  useEffect(() => hideSplashScreen(), []);

  return (
    <Stack screenOptions={{ ...stackOptions, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement | null {
  const isStarted = useStartup();
  if (!isStarted) return null;

  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <I18nProvider>
          <QueryClientProvider client={queryClient}>
            <CrashBoundary>
              <SheetProvider>
                <RootStack />
              </SheetProvider>
            </CrashBoundary>
            <ToastHost />
          </QueryClientProvider>
        </I18nProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
