import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { applyFormValues, getDraftFormValues } from '@/lib/bookingForm';
import type { BookingDraft } from '@/lib/bookingRequest';

import { BookingFormSheet } from './BookingFormSheet';

interface ConflictSheetProps {
  isOpen: boolean;
  onClose: () => void;
  draft: BookingDraft;
  onSubmit: (draft: BookingDraft) => void;
}

export function ConflictSheet({ draft, onSubmit, ...sheetProps }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BookingFormSheet
      {...sheetProps}
      leading={<IconTile icon={CalendarX} tone="booked" />}
      title={t('errors.booking_conflict')}
      subtitle={t('booking.conflict.message')}
      space={draft.space}
      initialValues={getDraftFormValues(draft)}
      submitLabel={t('booking.conflict.submit', { name: draft.space.name })}
      onSubmit={(values) => onSubmit(applyFormValues(draft, values))}
    />
  );
}
