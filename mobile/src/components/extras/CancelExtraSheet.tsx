import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useCancelExtra } from '@/hooks/useExtraMutations';
import { formatQuantity } from '@/lib/extras';
import type { Schemas } from '@/types/api';

import { getServiceItemIcon } from './serviceItemIcons';

export interface ExtraSheetProps {
  extra: Schemas['Extra'];
  onClose: () => void;
}

/** The caller unmounts it once `extra` is cancelled. */
export function CancelExtraSheet({ extra, onClose }: ExtraSheetProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess } = useCancelExtra(extra);
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      icon={getServiceItemIcon(extra.serviceItem)}
      isDestructive
      title={t('extras.cancel.title')}
      message={t('extras.cancel.message', { order: formatQuantity(extra.quantity, extra.serviceItem) })}
      confirmLabel={t('extras.cancel.confirm')}
      cancelLabel={t('extras.cancel.keep')}
      isLoading={isPending || isSuccess}
      onConfirm={() => mutate()}
    />
  );
}
