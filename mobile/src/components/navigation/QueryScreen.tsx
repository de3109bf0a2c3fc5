import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryView } from '@/components/ui/QueryView';

import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** Stands in for a screen that cannot render until `query` has data. */
export function QueryScreen<Data>({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult<Data>;
}): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={query} />
    </Screen>
  );
}
