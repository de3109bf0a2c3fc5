import { useState } from 'react';

import { useMe } from '@/hooks/useMe';
import type { LocalTime } from '@/lib/buildingTime';

/** State that starts as the user's last choice. The user is loaded before any screen under `(app)` renders. */
export function useArrivalTime(): [LocalTime, (time: LocalTime) => void] {
  return useState(useMe().data?.defaultArrivalTime ?? '09:00');
}
