import type { UseQueryResult } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/types/api';

import { SeriesRow } from './SeriesRow';

interface SeriesPreviewProps {
  query: UseQueryResult<Schemas['SeriesItem'][]>;
  /** The space that was asked for. A date that gets another one is listed as replaced. */
  space: Schemas['SpaceSummary'];
}

/** Lists the dates that cannot be booked as asked, and counts the others. */
export function SeriesPreview({ query, space }: SeriesPreviewProps): ReactElement {
  const { t } = useTranslation();
  const items = query.data ?? [];
  const exceptions = items.filter(({ booking }) => booking?.spaceId !== space.id);
  const freeCount = items.length - exceptions.length;
  const freeKey = exceptions.length > 0 ? 'series.freeOnOtherDates' : 'series.freeOnAllDates';

  return (
    <QueryView query={query} skeleton={<Skeleton className="h-11 rounded-input" />}>
      {() => (
        <>
          {exceptions.length > 0 && (
            <ListGroup>
              {exceptions.map((item) => (
                <SeriesRow
                  key={item.date}
                  item={item}
                  subtitle={joinDetails(item.booking?.space.name, item.booking?.space.floorName)}
                  badge={
                    item.booking
                      ? { label: t('series.replacement'), tone: 'occupied' }
                      : { label: t('series.skipped'), tone: 'booked' }
                  }
                />
              ))}
            </ListGroup>
          )}
          {freeCount > 0 && (
            <Notice tone="free" icon={Check} message={t(freeKey, { name: space.name, count: freeCount })} />
          )}
        </>
      )}
    </QueryView>
  );
}
