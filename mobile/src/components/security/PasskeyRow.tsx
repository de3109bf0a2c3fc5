import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useRemovePasskey } from '@/hooks/usePasskeys';
import { useDeviceTimeZone, useTimeFormatter } from '@/hooks/useTimeFormatter';
import { getLocalDate } from '@/lib/buildingTime';
import type { Schemas } from '@/types/api';

const dateOptions = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export function PasskeyRow({ passkey }: { passkey: Schemas['Passkey'] }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const removePasskey = useRemovePasskey(passkey.id);
  const timeZone = useDeviceTimeZone();
  const { formatDate } = useTimeFormatter(timeZone);
  const { name, createdAt, lastUsedAt } = passkey;
  const date = formatDate(getLocalDate(lastUsedAt ?? createdAt, timeZone), dateOptions);

  return (
    <>
      <ListRow
        icon={KeyRound}
        title={name}
        subtitle={t(lastUsedAt ? 'passkeys.lastUsedOn' : 'passkeys.addedOn', { date })}
        trailing={
          <IconButton
            variant="plain"
            tone="secondary"
            icon={Trash}
            label={t('passkeys.removeNamed', { name })}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={() => removePasskey.mutate()}
        icon={Trash}
        title={t('passkeys.removeTitle')}
        message={t('passkeys.removeMessage', { name })}
        confirmLabel={t('passkeys.remove')}
        isDestructive
        isLoading={removePasskey.isPending}
      />
    </>
  );
}
