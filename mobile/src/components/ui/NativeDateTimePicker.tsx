import SystemDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useLocaleSettings } from '@/hooks/useTimeFormatter';
import { localDateFormat, localTimeFormat } from '@/lib/buildingTime';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';
import { useThemeColors, useThemeName } from '@/theme/useTheme';

import { Button } from './Button';
import { Sheet } from './Sheet';

const valueFormats = { date: localDateFormat, time: localTimeFormat };
// The system pickers take a Date in the device's zone. On this date, no zone skips a wall-clock time.
const timeReferenceDate = '2001-01-10';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function toPickerDates({ mode, value, minimumDate, maximumDate }: DateTimePickerProps): PickerDates {
  return {
    value: dayjs(mode === 'date' ? `${value} 12:00` : `${timeReferenceDate} ${value}`).toDate(),
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  };
}

function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, onSelect, onDismiss } = props;
  const { uses24HourClock } = useLocaleSettings();

  // Opening the dialog again on a later render would reset what the user has picked so far.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onSelect(dayjs(date).format(valueFormats[mode])),
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, onSelect, onDismiss } = props;
  const { t } = useTranslation();
  const { locale } = useLocaleSettings();
  const colors = useThemeColors();
  const themeName = useThemeName();
  const [value, setValue] = useState(props.value);

  return (
    <Sheet isOpen title={title} onClose={onDismiss} isContentDraggable={false}>
      <View className="items-center">
        <SystemDateTimePicker
          {...toPickerDates({ ...props, value })}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          // An explicit locale would override the device's 12- or 24-hour setting.
          locale={mode === 'date' ? locale : undefined}
          accentColor={colors.primary}
          themeVariant={themeName}
          onValueChange={(_event, date) => setValue(dayjs(date).format(valueFormats[mode]))}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onSelect(value)} />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
