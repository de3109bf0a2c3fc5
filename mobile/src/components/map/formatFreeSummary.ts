import type { TFunction } from 'i18next';

import type { SpaceState } from '@/lib/spaceStatus';
import type { Schemas } from '@/types/api';

/** "14 desks and 2 rooms free". Lockers are counted only where there is nothing else. */
export function formatFreeSummary(states: SpaceState[], t: TFunction): string {
  const hasOnlyLockers = states.every(({ space }) => space.type === 'locker');
  const types: Schemas['SpaceType'][] = hasOnlyLockers ? ['locker'] : ['desk', 'room'];
  const [first, second] = types.flatMap((type) => {
    const count = states.filter(({ space, status }) => space.type === type && status === 'free').length;
    return count === 0 ? [] : [t(`map.summary.${type}`, { count })];
  });
  if (!first) return t('map.summary.nothingFree');
  return second ? t('map.summary.twoTypes', { first, second }) : t('map.summary.oneType', { first });
}
