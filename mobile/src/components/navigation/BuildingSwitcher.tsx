import Building2 from 'lucide-react-native/icons/building-2';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useBuildings } from '@/hooks/useBuildings';
import { useCurrentBuilding } from '@/hooks/useCurrentBuilding';
import { updatePreferences } from '@/stores/preferencesStore';

export function BuildingSwitcher(): ReactElement | null {
  const { t } = useTranslation();
  const { data: buildings = [] } = useBuildings();
  const building = useCurrentBuilding();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!building) return null;
  const canSwitch = buildings.length > 1;

  return (
    <>
      <PressableScale
        role={canSwitch ? 'button' : 'heading'}
        aria-label={canSwitch ? t('navigation.switchBuilding', { name: building.name }) : building.name}
        disabled={!canSwitch}
        onPress={() => setIsSheetOpen(true)}
        containerClassName="max-w-full self-start"
        className="min-h-11 flex-row items-center gap-1.5"
      >
        <Icon icon={Building2} tone="primary" size={18} />
        <Text variant="section" numberOfLines={1} className="shrink">
          {building.name}
        </Text>
        {canSwitch && <Icon icon={ChevronDown} tone="secondary" size={18} />}
      </PressableScale>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('navigation.chooseBuilding')}
        options={buildings.map(({ id, name, address }) => ({
          value: id,
          label: name,
          description: address,
          icon: Building2,
        }))}
        value={building.id}
        onSelect={(buildingId) => updatePreferences({ buildingId })}
      />
    </>
  );
}
