import Coffee from 'lucide-react-native/icons/coffee';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingCaption } from '@/components/booking/BookingCaption';
import { navigateBack } from '@/components/navigation/navigateBack';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useServiceItems } from '@/hooks/useExtras';
import { useNow } from '@/hooks/useNow';
import type { BookingPeriod } from '@/lib/bookingRequest';
import { hasValidDeliveries } from '@/lib/extras';
import type { Schemas } from '@/types/api';

import { ExtraFields } from './ExtraFields';

type ExtraRequest = Schemas['ExtraRequest'];

interface ExtrasScreenProps extends PropsWithChildren {
  period: BookingPeriod;
  requests: ExtraRequest[];
  onChange: (requests: ExtraRequest[]) => void;
  submitButton: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading' | 'disabled'>;
}

const serviceKinds = ['catering', 'av'] as const;

/** The building's catalogue, from which the user composes `requests`: at most one per item. */
export function ExtrasScreen({
  period,
  requests,
  onChange,
  submitButton,
  children,
}: ExtrasScreenProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useServiceItems(period.space.buildingId);
  const hasNothingToSubmit = submitButton.disabled === true && !query.data?.length;

  function getRequest(serviceItemId: string): ExtraRequest {
    return (
      requests.find((request) => request.serviceItemId === serviceItemId) ?? { serviceItemId, quantity: 0 }
    );
  }

  function setRequest(changed: ExtraRequest): void {
    onChange(
      (query.data ?? [])
        .map(({ id }) => (id === changed.serviceItemId ? changed : getRequest(id)))
        .filter(({ quantity }) => quantity > 0),
    );
  }

  function renderCatalogue(items: Schemas['ServiceItem'][]): ReactElement {
    if (items.length === 0) {
      const message = t('extras.empty.message', { building: period.space.buildingName });
      return (
        <EmptyState icon={Coffee} title={t('extras.empty.title')} message={message}>
          {hasNothingToSubmit && (
            <Button label={t('common.goBack')} variant="secondary" onPress={navigateBack} />
          )}
        </EmptyState>
      );
    }
    return (
      <>
        {serviceKinds
          .filter((kind) => items.some((item) => item.kind === kind))
          .map((kind) => (
            <View key={kind}>
              <SectionHeader title={t(`extras.kinds.${kind}`)} />
              <ListGroup>
                {items
                  .filter((item) => item.kind === kind)
                  .map((item) => (
                    <ExtraFields
                      key={item.id}
                      item={item}
                      period={period}
                      value={getRequest(item.id)}
                      onChange={setRequest}
                    />
                  ))}
              </ListGroup>
            </View>
          ))}
        <Notice message={t('extras.changeRule')} />
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('extras.add')} />}
      footer={
        !hasNothingToSubmit && (
          <Button
            {...submitButton}
            disabled={submitButton.disabled === true || !hasValidDeliveries(requests, period, now)}
          />
        )
      }
    >
      <BookingCaption period={period} />
      <QueryView query={query}>{renderCatalogue}</QueryView>
      {children}
    </Screen>
  );
}
