import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { openSpaceSheet, showSpaceOnMap } from '@/components/map/mapNavigation';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useSpaceSearch } from '@/hooks/useSpaces';
import { getVisibleData } from '@/lib/queryData';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/types/api';

function openResult(space: Schemas['SpaceSummary']): void {
  showSpaceOnMap(space);
  openSpaceSheet(space.id);
}

export function SpaceSearchResults({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const searchQuery = useSpaceSearch(text);

  function renderRow(space: Schemas['SpaceSummary']): ReactElement {
    return (
      <ListRow
        key={space.id}
        icon={spaceTypeIcons[space.type]}
        title={space.name}
        subtitle={joinDetails(
          space.buildingName,
          space.floorName,
          space.type === 'room' && t('space.seats', { count: space.capacity }),
          !space.bookable && t('space.status.unbookable'),
        )}
        onPress={() => openResult(space)}
      />
    );
  }

  if (text === '') {
    return (
      <EmptyState
        icon={Search}
        title={t('space.search.promptTitle')}
        message={t('space.search.promptMessage')}
      />
    );
  }
  // An empty placeholder is the result for the previous `text`.
  if (searchQuery.isPlaceholderData && getVisibleData(searchQuery)?.length === 0) return <ListSkeleton />;
  return (
    <QueryView query={searchQuery}>
      {(spaces) =>
        spaces.length > 0 ? (
          <ListGroup>{spaces.map(renderRow)}</ListGroup>
        ) : (
          <EmptyState
            icon={SearchX}
            title={t('space.search.noResultsTitle')}
            message={t('space.search.noResultsMessage')}
          />
        )
      }
    </QueryView>
  );
}
