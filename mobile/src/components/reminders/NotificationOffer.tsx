import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';

function closeOffer(): void {
  updatePreferences({ isNotificationOfferAnswered: true });
}

/** Explains reminders before the system asks for permission. Show it once the user has a booking. */
export function NotificationOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const isAnswered = usePreferencesStore((state) => state.isNotificationOfferAnswered);
  if (permission !== 'requestable' || isAnswered) return null;

  return (
    <Card>
      <ListRow
        icon={BellRing}
        title={t('reminders.offer.title')}
        subtitle={t('reminders.offer.message')}
        footer={
          <>
            <Button
              label={t('reminders.offer.accept')}
              variant="tinted"
              size="small"
              onPress={() => void requestPermission().then(closeOffer)}
            />
            <Button
              label={t('reminders.offer.decline')}
              variant="neutral"
              size="small"
              onPress={closeOffer}
            />
          </>
        }
      />
    </Card>
  );
}
