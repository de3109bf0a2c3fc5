import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoSection } from '@/components/photos/PhotoSection';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useIsManager } from '@/hooks/useMe';
import type { TimeRange } from '@/lib/buildingTime';
import type { SpaceState } from '@/lib/spaceStatus';
import { toSpaceSummary } from '@/lib/spaceSummary';
import type { Schemas } from '@/types/api';

import { EquipmentList } from './EquipmentList';
import { SpaceBooking } from './SpaceBooking';
import { SpaceClosureButton } from './SpaceClosureButton';
import { SpaceHeader } from './SpaceHeader';
import { SpaceTimeline } from './SpaceTimeline';

interface SpaceSheetProps {
  state: SpaceState;
  floor: Schemas['Floor'];
  building: Schemas['Building'];
  /** The map's window: `state` applies to it, and the form starts with it. */
  timeWindow: TimeRange;
  onClose: () => void;
}

export function SpaceSheet({ state, floor, building, timeWindow, onClose }: SpaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const space = toSpaceSummary(state.space, floor, building);
  const isManager = useIsManager();
  const [formRange, setFormRange] = useState<TimeRange>();

  return (
    <Sheet isOpen onClose={onClose}>
      <SpaceHeader space={space} state={state} />
      <PhotoSection subject={{ spaceId: space.id }} subjectName={space.name} />
      <EquipmentList equipment={state.space.equipment} />
      <SpaceTimeline
        space={space}
        selectedRange={formRange ?? timeWindow}
        isRangeOutlined={formRange !== undefined}
      />
      {space.bookable ? (
        <SpaceBooking space={space} timeWindow={timeWindow} onRangeChange={setFormRange} />
      ) : (
        <Notice tone="neutral" message={t('errors.space_not_bookable')} />
      )}
      {isManager && <SpaceClosureButton space={state.space} />}
    </Sheet>
  );
}
