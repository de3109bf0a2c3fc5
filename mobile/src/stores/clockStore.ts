import { create } from 'zustand';

import { floorToMinute } from '@/lib/buildingTime';

const minuteMs = 60_000;

export const useClockStore = create<{ now: Date }>()(() => ({ now: floorToMinute(Date.now()) }));

export function refreshClock(): void {
  const now = floorToMinute(Date.now());
  if (now.getTime() !== useClockStore.getState().now.getTime()) useClockStore.setState({ now });
}

/** Refreshes the clock at the start of each minute. Returns the stop function. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function handleTick(): void {
    refreshClock();
    timer = setTimeout(handleTick, minuteMs - (Date.now() % minuteMs));
  }

  handleTick();
  return () => clearTimeout(timer);
}
