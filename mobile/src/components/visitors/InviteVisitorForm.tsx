import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useInviteVisitor } from '@/hooks/useVisitorMutations';
import { addMinutes, ceilToStep } from '@/lib/buildingTime';
import { joinDetails } from '@/lib/text';
import { toVisitFormValues } from '@/lib/visitorForm';
import type { Schemas } from '@/types/api';

import { VisitForm } from './VisitForm';

/** A new visit starts on the hour or half hour, at least this far ahead. */
const defaultLeadMinutes = 30;

export function InviteVisitorForm({ building }: { building: Schemas['Building'] }): ReactElement {
  const { t } = useTranslation();
  const [openedAt] = useState(useNow());
  const expectedAt = ceilToStep(addMinutes(openedAt, defaultLeadMinutes), defaultLeadMinutes);
  return (
    <VisitForm
      title={t('visitors.invite.title')}
      caption={<Text variant="caption">{joinDetails(building.name, building.address)}</Text>}
      timeZone={building.timezone}
      hasBooking={false}
      initialValues={toVisitFormValues({}, expectedAt, building.timezone)}
      submitLabel={t('visitors.invite.submit')}
      mutation={useInviteVisitor(building.id)}
    />
  );
}
