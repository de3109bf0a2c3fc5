import type { ReactElement } from 'react';

import { useCurrentBuilding } from '@/hooks/useCurrentBuilding';
import { useTextContext } from '@/hooks/useTextContext';
import { joinDetails } from '@/lib/text';
import { formatHostDetails, formatVisitTime } from '@/lib/visitorText';
import type { Schemas } from '@/types/api';

import { VisitorRow } from './VisitorRow';

/** A visitor in their host's list. The building and its zone appear only for another building's visit. */
export function HostRow({ visitor }: { visitor: Schemas['Visitor'] }): ReactElement {
  const textContext = useTextContext(visitor.timezone);
  const isInOtherBuilding = useCurrentBuilding()?.id !== visitor.buildingId;
  const details = joinDetails(
    formatVisitTime(visitor, textContext),
    isInOtherBuilding && textContext.formatter.formatZone(visitor.expectedAt),
    isInOtherBuilding && visitor.buildingName,
    formatHostDetails(visitor, textContext),
  );
  return <VisitorRow visitor={visitor} details={details} />;
}
