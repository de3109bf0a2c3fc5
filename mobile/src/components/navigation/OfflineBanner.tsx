import { useQueryClient } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { useDeviceTimeZone, useTimeFormatter } from '@/hooks/useTimeFormatter';
import { getLocalDate } from '@/lib/buildingTime';
import { useSessionStore } from '@/stores/sessionStore';

function LastUpdateText(): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const timeZone = useDeviceTimeZone();
  const { formatTime, formatDate } = useTimeFormatter(timeZone);
  const queryCache = useQueryClient().getQueryCache();
  const [updatedAt] = useState(() =>
    // Queries that read the device, such as a permission, succeed offline too.
    Math.max(0, ...queryCache.getAll().map(({ meta, state }) => (meta?.persist ? state.dataUpdatedAt : 0))),
  );
  if (updatedAt === 0) return null;

  const date = getLocalDate(updatedAt, timeZone);
  const time = date === getLocalDate(now, timeZone) ? formatTime(updatedAt) : formatDate(date);
  return (
    <Text variant="footnote" tone="on-inverse">
      {t('appStatus.updatedAt', { time })}
    </Text>
  );
}

/** Call it once for the whole app, because every mounted screen has a banner. */
export function useOfflineAnnouncement(): void {
  const { t } = useTranslation();
  useAnnouncement(useIsOnline() ? undefined : t('appStatus.offline'));
}

/** Tells a signed-in user that the screen shows cached data. Renders nothing while online. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  if (isOnline || !isSignedIn) return null;

  return (
    <View
      accessible
      role="status"
      className="mx-5 mb-2 min-h-[38px] flex-row flex-wrap content-center items-center gap-x-2.5 rounded-input bg-inverse px-3.5 py-2"
    >
      <Icon icon={WifiOff} tone="on-inverse" size={17} />
      <Text variant="control" tone="on-inverse" className="grow">
        {t('appStatus.offline')}
      </Text>
      <LastUpdateText />
    </View>
  );
}
