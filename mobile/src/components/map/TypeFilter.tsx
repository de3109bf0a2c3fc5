import type { LucideIcon } from 'lucide-react-native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useLicences } from '@/hooks/useMe';
import { emptySpaceFilters } from '@/lib/spaceFilters';
import { spaceTypes } from '@/lib/spaceStatus';
import { updateMapFilters, useMapStore } from '@/stores/mapStore';
import type { Schemas } from '@/types/api';

function getTypeIcon(type: Schemas['SpaceType'] | null): LucideIcon {
  return type ? spaceTypeIcons[type] : LayoutGrid;
}

/** `isCompact` shows the type as an icon, which leaves room for the other chips. */
export function TypeFilter({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedType = useMapStore((state) => state.filters.type);
  const licensedTypes = spaceTypes.filter(useLicences().canBook);
  if (licensedTypes.length < 2) return null;

  return (
    <>
      <Chip
        label={t(`map.types.${selectedType ?? 'all'}`)}
        isSelected={selectedType !== null}
        icon={isCompact ? getTypeIcon(selectedType) : undefined}
        isLabelHidden={isCompact}
        hasChevron={!isCompact}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('map.types.title')}
        options={[null, ...licensedTypes].map((type) => ({
          value: type,
          label: t(`map.types.${type ?? 'all'}`),
          icon: getTypeIcon(type),
        }))}
        value={selectedType}
        // Seats and equipment chosen for one type would hide every space of another.
        onSelect={(type) =>
          updateMapFilters(type && selectedType ? { ...emptySpaceFilters, type } : { type })
        }
      />
    </>
  );
}
