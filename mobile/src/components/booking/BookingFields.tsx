import { useFormikContext } from 'formik';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TimeField } from '@/components/ui/TimeField';
import { useFieldError } from '@/components/ui/useFieldError';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { getFormPeriod, isEndOnNextDay, moveStartTime, type BookingFormValues } from '@/lib/bookingForm';
import { maxTextLength } from '@/lib/text';
import type { Schemas } from '@/types/api';

interface BookingFieldsProps {
  space: Schemas['SpaceSummary'];
  /** A checked-in booking's date and start cannot change. */
  isStartLocked?: boolean;
}

/** The fields that the type of `space` takes. Render inside a `BookingFormProvider`. */
export function BookingFields({ space, isStartLocked }: BookingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values, setValues, setFieldValue } = useFormikContext<BookingFormValues>();
  const endError = useFieldError('endTime');
  const zone = useTimeFormatter(space.timezone).formatZone(getFormPeriod(space, values).start);
  const isRoom = space.type === 'room';

  return (
    <View className="gap-2">
      {space.type === 'desk' && (
        <SegmentedControl
          options={[
            { value: 'wholeDay', label: t('time.allDay') },
            { value: 'fromTime', label: t('booking.form.fromTime') },
          ]}
          value={values.isWholeDay ? 'wholeDay' : 'fromTime'}
          onChange={(mode) => void setFieldValue('isWholeDay', mode === 'wholeDay')}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <DateField
          label={t('time.date')}
          timeZone={space.timezone}
          value={values.date}
          disabled={isStartLocked}
          onChange={(date) => void setFieldValue('date', date)}
        />
        {space.type !== 'locker' && (
          <TimeField
            label={t(values.isWholeDay ? 'booking.form.arrival' : 'time.start')}
            value={values.startTime}
            disabled={isStartLocked}
            onChange={(startTime) => void setValues(moveStartTime(space, values, startTime))}
          />
        )}
        {isRoom && (
          <TimeField
            label={t('time.end')}
            value={values.endTime}
            isInvalid={Boolean(endError)}
            onChange={(endTime) => void setFieldValue('endTime', endTime)}
          />
        )}
      </View>
      <FieldError message={endError} />
      {isRoom && !endError && isEndOnNextDay(values) && <Notice message={t('booking.form.endsNextDay')} />}
      {zone ? <Notice icon={Globe} message={t('booking.form.zone', { zone })} /> : null}
      {isRoom && (
        <FormTextField
          name="title"
          label={t('booking.form.title')}
          isLabelInset
          placeholder={t('booking.form.titlePlaceholder')}
          maxLength={maxTextLength}
          returnKeyType="done"
        />
      )}
    </View>
  );
}
