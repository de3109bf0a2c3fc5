import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EquipmentChips } from '@/components/space/EquipmentChips';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { SheetFooter } from '@/components/ui/SheetContent';
import { capacityOptions, emptySpaceFilters, listEquipment, matchesFilters } from '@/lib/spaceFilters';
import { updateMapFilters, useMapStore } from '@/stores/mapStore';
import type { Schemas } from '@/types/api';

interface FeatureFilterProps {
  spaces: Schemas['Space'][];
  /** Hides the chip's title, which leaves room for the other chips. */
  isCompact: boolean;
}

/** Filters by seats and equipment. It offers what the floor's `spaces` of the selected type have. */
export function FeatureFilter({ spaces, isCompact }: FeatureFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const filters = useMapStore((state) => state.filters);
  const { type, minCapacity, equipment } = filters;

  const typeFilters = { ...emptySpaceFilters, type };
  const spacesOfType = spaces.filter((space) => matchesFilters(space, typeFilters));
  const maxCapacity = Math.max(minCapacity, ...spacesOfType.map((space) => space.capacity));
  const equipmentOptions = listEquipment([...spacesOfType, filters]);
  const activeCount = equipment.length + (minCapacity > 1 ? 1 : 0);
  const matchCount = spaces.filter((space) => matchesFilters(space, filters)).length;
  if (maxCapacity === 1 && equipmentOptions.length === 0) return null;

  return (
    <>
      <Chip
        icon={SlidersHorizontal}
        label={activeCount > 0 ? String(activeCount) : t('map.filters.title')}
        accessibilityLabel={
          activeCount > 0 ? t('map.filters.active', { count: activeCount }) : t('map.filters.title')
        }
        isSelected={activeCount > 0}
        isLabelHidden={isCompact && activeCount === 0}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('map.filters.title')}>
        {maxCapacity > 1 && (
          <View>
            <SectionHeader title={t('map.filters.capacity')} />
            <ChipRow isWrapping>
              {capacityOptions
                .filter((count) => count <= maxCapacity)
                .map((count) => (
                  <Chip
                    key={count}
                    label={
                      count === 1 ? t('map.filters.anyCapacity') : t('map.filters.minCapacity', { count })
                    }
                    isSelected={count === minCapacity}
                    onPress={() => updateMapFilters({ minCapacity: count })}
                  />
                ))}
            </ChipRow>
          </View>
        )}
        {equipmentOptions.length > 0 && (
          <View>
            <SectionHeader title={t('map.filters.equipment')} />
            <ChipRow isWrapping>
              <EquipmentChips
                options={equipmentOptions}
                value={equipment}
                onChange={(items) => updateMapFilters({ equipment: items })}
              />
            </ChipRow>
          </View>
        )}
        <SheetFooter>
          <View className="-mb-2 gap-1">
            <Button label={t('map.filters.apply', { count: matchCount })} onPress={() => setIsOpen(false)} />
            <Button
              variant="text"
              size="medium"
              label={t('map.filters.clear')}
              disabled={activeCount === 0}
              onPress={() => updateMapFilters(typeFilters)}
            />
          </View>
        </SheetFooter>
      </Sheet>
    </>
  );
}
