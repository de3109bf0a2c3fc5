import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useSuggestions } from '@/hooks/useSuggestions';
import type { BookingPeriod } from '@/lib/bookingRequest';
import type { Schemas } from '@/types/api';

import { SuggestionRow } from './SuggestionRow';

interface NearbySpacesProps {
  period: BookingPeriod;
  actionLabel: string;
  disabled?: boolean;
  onSelect: (space: Schemas['SpaceSummary']) => void;
}

const rowCount = 2;

/** The spaces most like that of `period` that are free for all of it. */
export function NearbySpaces({ period, actionLabel, disabled, onSelect }: NearbySpacesProps): ReactElement {
  const { t } = useTranslation();
  const { space, start, end } = period;
  const { buildingId, type } = space;
  const query = useSuggestions({ buildingId, type, start, end, nearSpaceId: space.id, limit: rowCount });

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={rowCount} />}>
      {({ items, freeCount }) =>
        freeCount > 0 ? (
          <ListGroup>
            {items.map((suggestion) => (
              <SuggestionRow
                key={suggestion.space.id}
                suggestion={suggestion}
                actionLabel={actionLabel}
                disabled={disabled || query.isPlaceholderData}
                onPress={() => onSelect(suggestion.space)}
              />
            ))}
          </ListGroup>
        ) : (
          <Notice tone="neutral" message={t('suggestions.nothingNearby')} />
        )
      }
    </QueryView>
  );
}
