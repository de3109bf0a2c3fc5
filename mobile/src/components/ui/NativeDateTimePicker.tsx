import SystemDateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useLocaleSettings } from '@/hooks/useTimeFormatter';
import { getLocalTime, localDateFormat, toInstant } from '@/lib/buildingTime';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';
import { useThemeColors, useThemeName } from '@/theme/useTheme';

import { Button } from './Button';
import { Sheet } from './Sheet';

const timeReferenceDate = '2001-01-10';

type PickerOptions = Pick<AndroidNativeProps, 'value' | 'minimumDate' | 'maximumDate' | 'timeZoneName'>;

/**
 * The system pickers take a Date. A time is picked in UTC, where none is skipped and where Hermes
 * and the system agree on the offset. Android applies date limits in the device's zone, so a date is not.
 */
function toPickerOptions({ mode, value, minimumDate, maximumDate }: DateTimePickerProps): PickerOptions {
  if (mode === 'time') return { value: toInstant(timeReferenceDate, value, 'UTC'), timeZoneName: 'UTC' };
  return {
    value: dayjs(`${value} 12:00`).toDate(),
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  };
}

function toPickedValue(mode: DateTimePickerProps['mode'], date: Date): string {
  return mode === 'time' ? getLocalTime(date, 'UTC') : dayjs(date).format(localDateFormat);
}

function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, onSelect, onDismiss } = props;
  const { uses24HourClock } = useLocaleSettings();

  // Opening the dialog again on a later render would reset what the user has picked so far.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerOptions(props),
      mode,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onSelect(toPickedValue(mode, date)),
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
          {...toPickerOptions({ ...props, value })}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          // An explicit locale would override the device's 12- or 24-hour setting.
          locale={mode === 'date' ? locale : undefined}
          accentColor={colors.primary}
          themeVariant={themeName}
          onValueChange={(_event, date) => setValue(toPickedValue(mode, date))}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onSelect(value)} />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
