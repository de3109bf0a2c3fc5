import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Notice } from '@/components/ui/Notice';
import { useSetSpaceClosed } from '@/hooks/useSpaceMutations';
import type { Schemas } from '@/types/api';

/** For managers: closes or reopens `space`. */
export function SpaceClosureButton({ space }: { space: Schemas['Space'] }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useSetSpaceClosed(space);
  const { name } = space;

  if (!space.bookable && !space.closed) return <Notice message={t('spaceManagement.retired')} />;
  if (space.closed) {
    return (
      <Button
        label={t('spaceManagement.reopen.action')}
        isLoading={isPending}
        onPress={() => mutate(false)}
      />
    );
  }
  return (
    <ConfirmButton
      label={t('spaceManagement.close.action')}
      variant="dangerText"
      size="medium"
      sheet={{
        icon: DoorClosed,
        isDestructive: true,
        title: t('spaceManagement.close.title', { name }),
        message: t('spaceManagement.close.message'),
        confirmLabel: t('spaceManagement.close.confirm'),
        cancelLabel: t('spaceManagement.close.keep'),
        isLoading: isPending,
        onConfirm: () => mutate(true),
      }}
    />
  );
}
