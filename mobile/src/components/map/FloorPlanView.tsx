import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useContentBottomInset } from '@/components/navigation/useContentBottomInset';
import { useFloorPlan } from '@/hooks/useFloors';

import { InteractivePlan, type InteractivePlanProps } from './InteractivePlan';
import { MapQueryState } from './MapQueryState';

export function FloorPlanView(props: Omit<InteractivePlanProps, 'svg'>): ReactElement {
  const planQuery = useFloorPlan(props.floor);
  const bottomInset = useContentBottomInset();
  if (planQuery.data === undefined) return <MapQueryState query={planQuery} />;
  return (
    <View className="flex-1 px-5" style={{ paddingBottom: bottomInset }}>
      <InteractivePlan key={props.floor.planSvgUrl} svg={planQuery.data} {...props} />
    </View>
  );
}
