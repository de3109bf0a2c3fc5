import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useDeviceTimeZone, useTimeFormatter } from '@/hooks/useTimeFormatter';
import { getErrorMessage } from '@/lib/errorMessage';
import { ApiError } from '@/services/apiError';
import type { Tone } from '@/theme/tones';
import type { Schemas } from '@/types/api';

interface SeriesRowProps {
  item: Schemas['SeriesItem'];
  /** Shown unless the date was refused. */
  subtitle?: string;
  badge: { label: string; tone: Tone };
}

function formatRefusal(code: Schemas['ErrorCode'], t: TFunction): string {
  return code === 'booking_conflict' ? t('series.taken') : getErrorMessage(new ApiError(code), t);
}

/** One date of a preview or of a result. */
export function SeriesRow({ item, subtitle, badge }: SeriesRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useTimeFormatter(useDeviceTimeZone());
  return (
    <ListRow
      accessible
      title={formatDate(item.date)}
      subtitle={item.code ? formatRefusal(item.code, t) : subtitle}
      trailing={<Badge {...badge} />}
    />
  );
}
