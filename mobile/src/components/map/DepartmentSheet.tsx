import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoSection } from '@/components/photos/PhotoSection';
import { Sheet } from '@/components/ui/Sheet';
import type { SpaceState } from '@/lib/spaceStatus';
import { joinDetails } from '@/lib/text';
import { updateMap, useMapStore } from '@/stores/mapStore';
import type { Schemas } from '@/types/api';

import { formatFreeSummary } from './formatFreeSummary';

interface DepartmentSheetProps {
  floor: Schemas['Floor'];
  /** Every space on the floor. */
  states: SpaceState[];
}

/** The sheet of the map's selected department, if there is one. */
export function DepartmentSheet({ floor, states }: DepartmentSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const departmentId = useMapStore((state) => state.selectedDepartmentId);
  const department = floor.departments.find(({ id }) => id === departmentId);
  if (!department) return null;

  const knownStates = states.filter(
    ({ space, status }) => space.departmentId === department.id && status !== 'unknown',
  );
  return (
    <Sheet
      isOpen
      onClose={() => updateMap({ selectedDepartmentId: null })}
      title={department.name}
      subtitle={joinDetails(floor.name, knownStates.length > 0 && formatFreeSummary(knownStates, t))}
    >
      <PhotoSection subject={{ departmentId: department.id }} subjectName={department.name} />
    </Sheet>
  );
}
