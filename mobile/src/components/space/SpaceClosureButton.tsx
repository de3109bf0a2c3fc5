import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useSetSpaceClosed } from '@/hooks/useSpaceMutations';
import type { Schemas } from '@/types/api';

/** For managers: closes or reopens `space`. */
export function SpaceClosureButton({ space }: { space: Schemas['Space'] }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useSetSpaceClosed(space);
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = space;

  if (!space.bookable && !space.closed) return <Notice message={t('spaceManagement.retired')} />;
  return (
    <>
      {space.closed ? (
        <Button
          label={t('spaceManagement.reopen.action')}
          isLoading={isPending}
          onPress={() => mutate(false)}
        />
      ) : (
        <Button
          label={t('spaceManagement.close.action')}
          variant="dangerText"
          size="medium"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={DoorClosed}
        isDestructive
        title={t('spaceManagement.close.title', { name })}
        message={t('spaceManagement.close.message')}
        confirmLabel={t('spaceManagement.close.confirm')}
        cancelLabel={t('spaceManagement.close.keep')}
        isLoading={isPending}
        onConfirm={() => mutate(true, { onSuccess: () => setIsConfirming(false) })}
      />
    </>
  );
}
