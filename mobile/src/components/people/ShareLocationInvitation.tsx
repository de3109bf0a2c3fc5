import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useMe } from '@/hooks/useMe';
import { useUpdateMe } from '@/hooks/useUpdateMe';
import { showToast } from '@/stores/toastStore';

/** Renders nothing once the user shares their location. */
export function ShareLocationInvitation(): ReactElement | null {
  const { t } = useTranslation();
  const { data: user } = useMe();
  const { mutate: updateMe, isPending } = useUpdateMe();

  function startSharing(): void {
    updateMe(
      { shareLocation: true },
      { onSuccess: () => showToast({ message: t('people.invitation.done'), tone: 'success' }) },
    );
  }

  if (user?.shareLocation !== false) return null;
  return (
    <Card>
      <ListRow
        icon={MapPin}
        title={t('people.invitation.title')}
        subtitle={t('people.invitation.message')}
        footer={
          <Button
            variant="tinted"
            size="small"
            className="shrink"
            label={t('people.invitation.action')}
            isLoading={isPending}
            onPress={startSharing}
          />
        }
      />
    </Card>
  );
}
