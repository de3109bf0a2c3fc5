import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/theme/tones';
import type { Schemas } from '@/types/api';

const statusTones: Record<Schemas['ExtraStatus'], Tone> = {
  requested: 'neutral',
  confirmed: 'free',
  cancelled: 'booked',
};

export function ExtraStatusBadge({ extra }: { extra: Schemas['Extra'] }): ReactElement {
  const { t } = useTranslation();
  const label = t(`extras.status.${extra.cancelledLate ? 'cancelledLate' : extra.status}`);
  return <Badge label={label} tone={statusTones[extra.status]} />;
}
