import { router } from 'expo-router';

import type { Schemas } from '@/types/api';

export type NearbyDeskParams = Record<'buildingId' | 'nearSpaceId' | 'colleagueName', string>;

export function openQuickBooking(type: 'room' | 'desk'): void {
  router.push(`/book/${type}`);
}

export function openNearbyDeskBooking(colleagueName: string, location: Schemas['ColleagueLocation']): void {
  const params: NearbyDeskParams = {
    buildingId: location.buildingId,
    nearSpaceId: location.spaceId,
    colleagueName,
  };
  router.push({ pathname: '/book/desk', params });
}

export function openWeekPlanner(): void {
  router.push('/book/week');
}
