import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/types/api';

import { BuildingOccupancy } from './BuildingOccupancy';
import { VisitorsTodayRow } from './VisitorsTodayRow';

export function OfficeToday({ building }: { building: Schemas['Building'] }): ReactElement {
  return (
    <>
      <Text variant="title" role="heading">
        {building.name}
      </Text>
      <ListGroup>
        <VisitorsTodayRow buildingId={building.id} />
      </ListGroup>
      <BuildingOccupancy building={building} />
    </>
  );
}
