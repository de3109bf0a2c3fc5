import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useLicences } from '@/hooks/useMe';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useReminderDelivery } from '@/hooks/useReminderDelivery';
import { useUserPreference } from '@/hooks/useUpdateMe';

import { OptionRow } from './OptionRow';
import { SettingsSection } from './SettingsSection';

const leadMinuteOptions = [5, 10, 15] as const;

function PermissionRow(): ReactElement {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const rowProps = {
    title: t('settings.notifications.title'),
    subtitle: permission && t(`settings.notifications.${permission}`),
    icon: permission === 'granted' ? Bell : BellOff,
  };
  if (permission !== 'requestable') {
    return <ListRow {...rowProps} onPress={() => void Linking.openSettings()} />;
  }
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Button
          label={t('reminders.offer.accept')}
          variant="tinted"
          size="small"
          onPress={() => void requestPermission()}
        />
      }
    />
  );
}

function LeadTimeRow(): ReactElement {
  const { t } = useTranslation();
  const [leadMinutes, setLeadMinutes] = useUserPreference('reminderMinutes');
  return (
    <OptionRow
      icon={Timer}
      title={t('settings.leadTime.title')}
      description={t('settings.leadTime.description')}
      options={leadMinuteOptions.map((value) => ({ value, label: t('settings.leadTime.option', { value }) }))}
      value={leadMinutes}
      onSelect={setLeadMinutes}
    />
  );
}

export function ReminderSection(): ReactElement {
  const { t } = useTranslation();
  const { canBookRooms } = useLicences();
  const { openExactAlarmSettings } = useDeviceServices().push;
  const { permission } = useNotificationPermission();
  const isLocal = useReminderDelivery().data === 'local' && permission === 'granted';

  return (
    <SettingsSection title={t('settings.reminders')}>
      <PermissionRow />
      {canBookRooms && <LeadTimeRow />}
      {isLocal && openExactAlarmSettings && (
        <ListRow
          icon={AlarmClock}
          title={t('settings.exactAlarms.title')}
          subtitle={t('settings.exactAlarms.description')}
          onPress={() => void openExactAlarmSettings()}
        />
      )}
    </SettingsSection>
  );
}
