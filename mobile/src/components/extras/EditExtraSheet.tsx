import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useUpdateExtra } from '@/hooks/useExtraMutations';
import { useNow } from '@/hooks/useNow';
import type { BookingPeriod } from '@/lib/bookingRequest';
import { hasValidDeliveries } from '@/lib/extras';
import type { Schemas } from '@/types/api';

import { CancelExtraSheet, type ExtraSheetProps } from './CancelExtraSheet';
import { ExtraFields } from './ExtraFields';

export function EditExtraSheet({
  extra,
  period,
  onClose,
}: ExtraSheetProps & { period: BookingPeriod }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { mutate, isPending } = useUpdateExtra(extra);
  const [value, setValue] = useState<Schemas['ExtraRequest']>(extra);
  const [isCancelling, setIsCancelling] = useState(false);

  return (
    <Sheet isOpen onClose={onClose} title={t('extras.edit.title')} subtitle={t('extras.changeRule')}>
      <ListGroup>
        <ExtraFields
          item={extra.serviceItem}
          period={period}
          value={value}
          onChange={setValue}
          minQuantity={1}
        />
      </ListGroup>
      {extra.status === 'confirmed' && <Notice message={t('extras.edit.needsConfirmation')} />}
      <Button
        label={t('common.save')}
        isLoading={isPending}
        disabled={!hasValidDeliveries([value], period, now)}
        onPress={() =>
          mutate({ quantity: value.quantity, deliverAt: value.deliverAt }, { onSuccess: onClose })
        }
      />
      <Button
        label={t('extras.cancel.action')}
        variant="dangerText"
        size="medium"
        onPress={() => setIsCancelling(true)}
      />
      {isCancelling && <CancelExtraSheet extra={extra} onClose={() => setIsCancelling(false)} />}
    </Sheet>
  );
}
