import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/theme/tones';
import type { Schemas } from '@/types/api';

export const visitorStatusTones: Record<Schemas['VisitorStatus'], Tone> = {
  expected: 'mine',
  arrived: 'free',
  left: 'neutral',
  cancelled: 'booked',
};

export function VisitorStatusBadge({ status }: { status: Schemas['VisitorStatus'] }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`visitors.status.${status}`)} tone={visitorStatusTones[status]} />;
}
