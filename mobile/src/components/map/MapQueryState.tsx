import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';

import { MapMessage } from './MapMessage';

/** The loading, offline or error state of a query that has no data. */
export function MapQueryState({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <MapMessage>
      <QueryView query={query} skeleton={<Skeleton className="grow rounded-input" />} />
    </MapMessage>
  );
}
