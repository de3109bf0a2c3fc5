import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { TimeField } from '@/components/ui/TimeField';
import { useIsSmallScreen } from '@/components/ui/useIsSmallScreen';
import { useNow } from '@/hooks/useNow';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import type { BookingPeriod } from '@/lib/bookingRequest';
import { getLocalTime } from '@/lib/buildingTime';
import {
  getDeliveryRange,
  getRequestedDelivery,
  isValidDelivery,
  maxExtraQuantity,
  toDeliveryInstant,
} from '@/lib/extras';
import type { Schemas } from '@/types/api';

import { getServiceItemIcon } from './serviceItemIcons';

interface ExtraFieldsProps {
  item: Schemas['ServiceItem'];
  period: BookingPeriod;
  /** A quantity of 0 means that the item is not ordered. */
  value: Schemas['ExtraRequest'];
  onChange: (value: Schemas['ExtraRequest']) => void;
  minQuantity?: number;
}

function DeliveryField({ item, period, value, onChange }: ExtraFieldsProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { timezone } = period.space;
  const { formatTime } = useTimeFormatter(timezone);
  const deliverAt = getRequestedDelivery(value, period, now);
  const range = getDeliveryRange(period, now);

  return (
    <View className="gap-1 border-t border-border px-3.5 py-2">
      <View className="min-h-11 flex-row items-center gap-2">
        <Icon icon={Clock} tone="secondary" size={18} />
        <Text variant="caption" className="flex-1">
          {t('extras.deliverAt')}
        </Text>
        <TimeField
          variant="chip"
          label={t('extras.deliverItemAt', { name: item.name })}
          value={getLocalTime(deliverAt, timezone)}
          onChange={(time) => onChange({ ...value, deliverAt: toDeliveryInstant(time, period, now) })}
        />
      </View>
      {!isValidDelivery(deliverAt, period, now) && (
        <FieldError
          message={t('extras.deliveryRange', { start: formatTime(range.start), end: formatTime(range.end) })}
        />
      )}
    </View>
  );
}

/** The quantity and the delivery time of one item, as rows of a `ListGroup`. */
export function ExtraFields(props: ExtraFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { item, value, onChange, minQuantity } = props;
  const isOrdered = value.quantity > 0;
  const isSmallScreen = useIsSmallScreen();

  return (
    <>
      <ListRow
        icon={isSmallScreen ? undefined : getServiceItemIcon(item)}
        hasShortText
        title={item.name}
        subtitle={t('extras.perUnit', { unit: item.unit })}
        trailing={
          isOrdered ? (
            <Stepper
              label={item.name}
              value={value.quantity}
              min={minQuantity}
              max={maxExtraQuantity}
              onChange={(quantity) => onChange({ ...value, quantity })}
            />
          ) : (
            <Button
              label={t('common.add')}
              accessibilityLabel={t('extras.addItem', { name: item.name })}
              variant="tinted"
              size="small"
              onPress={() => onChange({ ...value, quantity: 1 })}
            />
          )
        }
      />
      {isOrdered && <DeliveryField {...props} />}
    </>
  );
}
