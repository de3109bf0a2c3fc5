import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListSkeleton, Skeleton } from '@/components/ui/Skeleton';

export function DashboardSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-40 rounded-card" />
      <View className="flex-row gap-2">
        {Array.from({ length: 4 }, (_, index) => (
          <Skeleton key={index} className="h-20 flex-1 rounded-card" />
        ))}
      </View>
      <Skeleton className="my-1 h-4 w-20 rounded-full" />
      <ListSkeleton />
    </>
  );
}
