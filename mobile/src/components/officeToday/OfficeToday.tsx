import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/types/api';

import { BuildingOccupancy } from './BuildingOccupancy';

export function OfficeToday({ building }: { building: Schemas['Building'] }): ReactElement {
  return (
    <>
      <Text variant="title" role="heading">
        {building.name}
      </Text>
      <BuildingOccupancy building={building} />
    </>
  );
}
