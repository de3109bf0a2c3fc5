import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { getLocalDate } from '@/lib/buildingTime';
import { getDayPeriod } from '@/lib/dashboard';
import { joinDetails } from '@/lib/text';
import { longDateOptions } from '@/lib/timeFormatter';

export function Greeting({ timeZone }: { timeZone: string }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { formatDate, formatTime, formatZone } = useTimeFormatter(timeZone);
  const firstName = useMe().data?.displayName.split(' ')[0];
  const zone = formatZone(now);

  return (
    <View>
      <Text variant="caption">
        {joinDetails(
          formatDate(getLocalDate(now, timeZone), longDateOptions),
          zone && `${formatTime(now)} ${zone}`,
        )}
      </Text>
      <Text variant="title" role="heading">
        {t(`dashboard.greeting.${getDayPeriod(now, timeZone)}`, { name: firstName })}
      </Text>
    </View>
  );
}
