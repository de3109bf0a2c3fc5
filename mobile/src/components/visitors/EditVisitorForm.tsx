import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useUpdateVisitor } from '@/hooks/useVisitorMutations';
import { joinDetails } from '@/lib/text';
import { toVisitFormValues } from '@/lib/visitorForm';
import type { Schemas } from '@/types/api';

import { VisitForm } from './VisitForm';

export function EditVisitorForm({ visitor }: { visitor: Schemas['Visitor'] }): ReactElement {
  const { t } = useTranslation();
  return (
    <VisitForm
      title={t('visitors.edit.title')}
      caption={<Text variant="caption">{joinDetails(visitor.buildingName, visitor.roomName)}</Text>}
      timeZone={visitor.timezone}
      hasBooking={visitor.bookingId !== undefined}
      initialValues={toVisitFormValues(visitor, visitor.expectedAt, visitor.timezone)}
      submitLabel={t('common.save')}
      mutation={useUpdateVisitor(visitor.id)}
    />
  );
}
