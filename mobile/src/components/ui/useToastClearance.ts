import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useClearanceStore = create<Record<string, number>>()(() => ({}));

/** Keeps toasts out of the lowest `height` points of the screen while the caller is mounted. */
export function useToastClearance(height: number): void {
  const id = useId();
  useEffect(() => {
    useClearanceStore.setState({ [id]: height });
    return () => useClearanceStore.setState(({ [id]: _removed, ...others }) => others, true);
  }, [id, height]);
}

export function useMaxToastClearance(): number {
  return useClearanceStore((heights) => Math.max(0, ...Object.values(heights)));
}
