import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { countVisitors } from '@/lib/visitorList';
import { tones } from '@/theme/tones';
import type { Schemas } from '@/types/api';

import { visitorStatusTones } from './VisitorStatusBadge';

const countedStatuses = ['expected', 'arrived', 'left'] as const;

interface VisitorCountsProps {
  visitors: Schemas['Visitor'][];
  selectedStatus?: Schemas['VisitorStatus'];
  onSelect: (status: Schemas['VisitorStatus'] | undefined) => void;
}

/** Pressing a count filters the list by its status, and pressing it again ends that. */
export function VisitorCounts({ visitors, selectedStatus, onSelect }: VisitorCountsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="flex-row py-2.5">
      {countedStatuses.map((status, index) => {
        const label = t(`visitors.status.${status}`);
        const visitorCount = countVisitors(visitors, status);
        const isSelected = status === selectedStatus;
        return (
          <PressableScale
            key={status}
            aria-label={`${label}: ${visitorCount}`}
            aria-selected={isSelected}
            onPress={() => onSelect(isSelected ? undefined : status)}
            containerClassName={clsx('min-h-11 flex-1', index > 0 && 'border-l border-border')}
            className="items-center px-1"
          >
            <Text variant="heading" tone={tones[visitorStatusTones[status]].color}>
              {visitorCount}
            </Text>
            <Text variant="caption" tone={isSelected ? 'primary' : undefined} className="text-center">
              {label}
            </Text>
          </PressableScale>
        );
      })}
    </Card>
  );
}
