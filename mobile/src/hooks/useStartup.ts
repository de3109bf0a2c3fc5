import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { startServices } from '@/services/startup';
import { fontSources } from '@/theme/fonts';

import { useDeviceServices } from './useDeviceServices';

/** Returns true once the fonts, the stored session and the cache are loaded. Needs no network. */
export function useStartup(): boolean {
  const services = useDeviceServices();
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [areServicesStarted, setAreServicesStarted] = useState(false);

  useEffect(() => {
    const startup = startServices(services);
    void startup.then(() => setAreServicesStarted(true));
    return () => void startup.then((stopServices) => stopServices());
  }, [services]);

  return areServicesStarted && (areFontsLoaded || fontError !== null);
}
