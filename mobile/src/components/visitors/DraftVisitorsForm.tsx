import { FormikProvider, useFormik } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingCaption } from '@/components/booking/BookingCaption';
import { returnToBookingConfirmation } from '@/components/booking/bookingNavigation';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useDiscardGuard } from '@/components/navigation/useDiscardGuard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { getRequestPeriod, type BookingDraft } from '@/lib/bookingRequest';
import {
  contactSchema,
  getContactKey,
  maxBookingVisitorCount,
  toContact,
  toContactFormValues,
} from '@/lib/visitorForm';
import { setBookingDraft } from '@/stores/bookingDraftStore';
import type { Schemas } from '@/types/api';

import { ContactFields } from './ContactFields';
import { ContactRow } from './ContactRow';
import { EarlierVisitors } from './EarlierVisitors';

type Contact = Schemas['VisitorContact'];

/** Edits the visitors of a booking that has not been saved yet. */
export function DraftVisitorsForm({ draft }: { draft: BookingDraft }): ReactElement {
  const { t } = useTranslation();
  const visitors = draft.request.visitors ?? [];
  const form = useFormik({
    initialValues: toContactFormValues({}),
    validationSchema: contactSchema,
    onSubmit: (values, { resetForm }) => {
      addVisitor(toContact(values));
      resetForm();
    },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.dirty);
  const isFull = visitors.length >= maxBookingVisitorCount;
  const visitorCount = visitors.length + (form.values.name.trim() ? 1 : 0);

  function setVisitors(changedVisitors: Contact[]): void {
    setBookingDraft({ ...draft, request: { ...draft.request, visitors: changedVisitors } });
  }

  function getOtherVisitors(contact: Contact): Contact[] {
    return visitors.filter((visitor) => getContactKey(visitor) !== getContactKey(contact));
  }

  function addVisitor(contact: Contact): void {
    setVisitors([...getOtherVisitors(contact), contact]);
  }

  function selectEarlierVisitor(contact: Contact): void {
    addVisitor(contact);
    form.resetForm();
  }

  /** Also adds a visitor who has been typed in but not added. */
  async function continueToConfirmation(): Promise<void> {
    if (form.dirty) {
      const errors = await form.validateForm();
      await form.submitForm();
      if (Object.keys(errors).length > 0) return;
    }
    allowLeaving();
    returnToBookingConfirmation();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('visitors.add')} />}
      footer={
        <Button
          label={
            visitorCount > 0
              ? t('visitors.draft.continue', { count: visitorCount })
              : t('visitors.draft.skip')
          }
          onPress={() => void continueToConfirmation()}
        />
      }
    >
      <BookingCaption period={getRequestPeriod(draft.space, draft.request)} />
      {visitors.length > 0 && (
        <ListGroup>
          {visitors.map((visitor) => (
            <ContactRow
              key={getContactKey(visitor)}
              contact={visitor}
              trailing={
                <IconButton
                  icon={X}
                  variant="plain"
                  tone="secondary"
                  label={t('visitors.draft.remove', { name: visitor.name })}
                  onPress={() => setVisitors(getOtherVisitors(visitor))}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      {isFull ? (
        <Notice message={t('errors.visitor_limit')} />
      ) : (
        <FormikProvider value={form}>
          <Card className="gap-3 p-4">
            <ContactFields />
            <Button
              label={t('visitors.addOne')}
              icon={Plus}
              variant="tinted"
              size="medium"
              onPress={() => void form.submitForm()}
            />
          </Card>
          <EarlierVisitors
            searchText={form.values.name}
            excludedContacts={visitors}
            onSelect={selectEarlierVisitor}
          />
        </FormikProvider>
      )}
      {discardSheet}
    </Screen>
  );
}
