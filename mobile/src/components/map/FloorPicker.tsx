import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { updateMap } from '@/stores/mapStore';
import type { Schemas } from '@/types/api';

interface FloorPickerProps {
  building: Schemas['Building'];
  floor: Schemas['Floor'];
}

export function FloorPicker({ building, floor }: FloorPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = (
    <Text variant="heading" role="heading" numberOfLines={1} className="shrink">
      {floor.name}
    </Text>
  );
  if (building.floors.length === 1) return title;

  return (
    <>
      <PressableScale
        aria-label={t('map.switchFloor', { name: floor.name })}
        onPress={() => setIsOpen(true)}
        hitSlop={{ top: 4, bottom: 16 }}
        containerClassName="max-w-full self-start"
        className="flex-row items-center gap-1"
      >
        {title}
        <Icon icon={ChevronDown} tone="secondary" size={18} />
      </PressableScale>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('map.chooseFloor')}
        subtitle={building.name}
        options={building.floors.map(({ id, name, departments }) => ({
          value: id,
          label: name,
          description: departments.map((department) => department.name).join(', '),
        }))}
        value={floor.id}
        onSelect={(floorId) => updateMap({ floorId, highlight: null })}
      />
    </>
  );
}
