import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { useLicences } from '@/hooks/useMe';
import type { Schemas } from '@/types/api';

import { BuildingOccupancy } from './BuildingOccupancy';
import { OrdersTodayRow } from './OrdersTodayRow';
import { PhotoReviewRow } from './PhotoReviewRow';
import { VisitorsTodayRow } from './VisitorsTodayRow';

export function OfficeToday({ building }: { building: Schemas['Building'] }): ReactElement {
  const { canBookRooms } = useLicences();
  return (
    <>
      <Text variant="title" role="heading">
        {building.name}
      </Text>
      <ListGroup>
        <VisitorsTodayRow buildingId={building.id} />
        {canBookRooms && <OrdersTodayRow building={building} />}
        <PhotoReviewRow />
      </ListGroup>
      <BuildingOccupancy building={building} />
    </>
  );
}
