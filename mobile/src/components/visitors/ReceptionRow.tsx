import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTextContext } from '@/hooks/useTextContext';
import { joinDetails } from '@/lib/text';
import { getNextStatus } from '@/lib/visitorStatus';
import { formatVisitTime } from '@/lib/visitorText';
import type { Schemas } from '@/types/api';

import { MarkVisitorButton } from './MarkVisitorButton';
import { VisitorRow } from './VisitorRow';

/** A visitor in the building's list. The button is beside the row, where screen readers reach it. */
export function ReceptionRow({ visitor }: { visitor: Schemas['Visitor'] }): ReactElement {
  const textContext = useTextContext(visitor.timezone);
  const { t, now } = textContext;
  const nextStatus = getNextStatus(visitor, now);
  const details = joinDetails(
    formatVisitTime(visitor, textContext),
    !visitor.arrivedAt && t('visitors.hostedBy', { name: visitor.hostName }),
  );

  // The padding aligns a wrapped button with the text; the negative margins cancel it for the row.
  return (
    <View className="flex-row flex-wrap items-center pb-3 pl-[76px]">
      <View className="-mb-3 -ml-[76px] grow basis-48">
        <VisitorRow visitor={visitor} details={details} hasBadge={!nextStatus} />
      </View>
      {nextStatus && (
        <MarkVisitorButton
          className="-ml-2.5 mr-3.5 mt-3"
          visitor={visitor}
          status={nextStatus}
          size="small"
          variant={nextStatus === 'arrived' ? 'tinted' : 'neutral'}
        />
      )}
    </View>
  );
}
