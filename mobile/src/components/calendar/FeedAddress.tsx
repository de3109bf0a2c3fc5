import { setStringAsync } from 'expo-clipboard';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { getFileSource } from '@/services/apiClient';
import { useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

/** `path` is relative to the session's server. */
export function FeedAddress({ path }: { path: string }): ReactElement | null {
  const { t } = useTranslation();
  const session = useSessionStore((state) => state.session);
  if (!session) return null;
  const address = getFileSource(session, path).uri;

  async function copyAddress(): Promise<void> {
    await setStringAsync(address);
    showToast({ message: t('calendar.address.copied'), tone: 'success' });
  }

  function openCalendarApp(): void {
    Linking.openURL(address.replace(/^https?:/, 'webcal:')).catch(() =>
      showToast({ message: t('calendar.address.noCalendarApp') }),
    );
  }

  return (
    <Card className="gap-3 p-4">
      <Text variant="section" role="heading">
        {t('calendar.address.title')}
      </Text>
      <View className="rounded-input bg-input p-3">
        <Text variant="caption" tone="foreground" selectable>
          {address}
        </Text>
      </View>
      <Notice icon={LockKeyhole} message={t('calendar.address.warning')} />
      <Button icon={Copy} label={t('calendar.address.copy')} onPress={() => void copyAddress()} />
      <Button
        variant="secondary"
        icon={CalendarPlus}
        label={t('calendar.address.subscribe')}
        onPress={openCalendarApp}
      />
    </Card>
  );
}
