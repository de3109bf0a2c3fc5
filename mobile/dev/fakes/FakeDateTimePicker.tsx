import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { localDateFormat, localTimeFormat } from '@/lib/buildingTime';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';

function isSelectable(
  text: string,
  { mode, minimumDate = text, maximumDate = text }: DateTimePickerProps,
): boolean {
  if (mode === 'time') return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
  return dayjs(text).format(localDateFormat) === text && minimumDate <= text && text <= maximumDate;
}

/** Takes the value as text, in a field whose label is its format. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(props.value);

  return (
    <Sheet isOpen title={props.title} onClose={props.onDismiss}>
      <TextField
        label={props.mode === 'date' ? localDateFormat : localTimeFormat}
        value={text}
        onChangeText={setText}
      />
      <Button
        label={t('common.done')}
        disabled={!isSelectable(text, props)}
        onPress={() => props.onSelect(text)}
      />
    </Sheet>
  );
}
