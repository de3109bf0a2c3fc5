import { FormikProvider, useFormik } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateBack } from '@/components/navigation/navigateBack';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useDiscardGuard } from '@/components/navigation/useDiscardGuard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { TimeField } from '@/components/ui/TimeField';
import { useNow } from '@/hooks/useNow';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import type { VisitorMutation } from '@/hooks/useVisitorMutations';
import {
  contactSchema,
  toContact,
  toContactFormValues,
  toVisitorRequest,
  type VisitFormValues,
} from '@/lib/visitorForm';
import { hasErrorCode } from '@/services/apiError';
import type { Schemas } from '@/types/api';

import { ContactFields } from './ContactFields';
import { EarlierVisitors } from './EarlierVisitors';

interface VisitFormProps {
  title: string;
  /** Says where the visit is. */
  caption: ReactNode;
  timeZone: string;
  hasBooking: boolean;
  initialValues: VisitFormValues;
  /** Those who need no suggestion, because they are invited already. */
  invitedContacts?: Schemas['VisitorContact'][];
  submitLabel: string;
  mutation: Pick<VisitorMutation<Schemas['VisitorRequest']>, 'mutate' | 'isPending'>;
}

/** A screen that invites or edits one visitor, and returns to the previous screen once saved. */
export function VisitForm({
  title,
  caption,
  timeZone,
  hasBooking,
  initialValues,
  invitedContacts = [],
  submitLabel,
  mutation,
}: VisitFormProps): ReactElement {
  const { t } = useTranslation();
  const zoneName = useTimeFormatter(timeZone).formatZone(useNow());
  const form = useFormik({ initialValues, validationSchema: contactSchema, onSubmit: saveVisit });
  const { values, errors, setFieldValue } = form;
  const { discardSheet, allowLeaving } = useDiscardGuard(form.dirty);
  const timeErrorKey = hasBooking ? 'visitors.form.timeOutsideBooking' : 'visitors.form.timeInPast';

  function saveVisit(submittedValues: VisitFormValues): void {
    mutation.mutate(toVisitorRequest(submittedValues, timeZone), {
      onSuccess: () => {
        allowLeaving();
        navigateBack();
      },
      onError: (error) => {
        if (hasErrorCode(error, 'visit_time_invalid')) form.setFieldError('time', timeErrorKey);
      },
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <Button label={submitLabel} isLoading={mutation.isPending} onPress={() => void form.submitForm()} />
      }
    >
      {caption}
      <FormikProvider value={form}>
        <Card className="gap-3 p-4">
          <ContactFields />
          <View className="flex-row flex-wrap gap-2 pt-1">
            <DateField
              label={t('time.date')}
              value={values.date}
              timeZone={timeZone}
              onChange={(date) => void setFieldValue('date', date)}
            />
            <TimeField
              label={t('visitors.form.time')}
              value={values.time}
              isInvalid={Boolean(errors.time)}
              onChange={(time) => void setFieldValue('time', time)}
            />
          </View>
          <FieldError message={errors.time && t(timeErrorKey)} />
          {zoneName ? <Notice message={zoneName} /> : null}
        </Card>
      </FormikProvider>
      {initialValues.name === '' && (
        <EarlierVisitors
          searchText={values.name}
          excludedContacts={[...invitedContacts, toContact(values)]}
          onSelect={(contact) => void form.setValues({ ...values, ...toContactFormValues(contact) })}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
