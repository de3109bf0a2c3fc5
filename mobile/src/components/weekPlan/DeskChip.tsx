import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { OptionChip } from '@/components/ui/OptionChip';
import { useFavourites } from '@/hooks/useFavourites';
import { formatSpaceDetails } from '@/lib/suggestions';
import type { PlannedDay } from '@/lib/weekPlan';
import type { Schemas } from '@/types/api';

type Space = Schemas['SpaceSummary'];

interface DeskChipProps {
  buildingId: string;
  days: PlannedDay[];
  /** Undefined leaves the choice to the server. */
  chosenDesk: Space | undefined;
  /** `chosenDesk`, or else the user's usual one. */
  preferredDesk: Space | undefined;
  onChange: (desk: Space | undefined) => void;
}

/** Offers the user's favourite desks and those suggested for `days`. */
export function DeskChip({
  buildingId,
  days,
  chosenDesk,
  preferredDesk,
  onChange,
}: DeskChipProps): ReactElement {
  const { t } = useTranslation();
  const favourites = (useFavourites().data ?? []).filter(
    (space) => space.type === 'desk' && space.bookable && space.buildingId === buildingId,
  );
  const suggestedDesks = days.flatMap(({ suggestions }) => suggestions.map(({ space }) => space));
  const desksById = new Map([...favourites, ...suggestedDesks].map((desk) => [desk.id, desk]));

  function getIcon(desk: Space | undefined): typeof Star {
    return favourites.some(({ id }) => id === desk?.id) ? Star : spaceTypeIcons.desk;
  }

  return (
    <OptionChip<string | undefined>
      title={t('space.types.desk')}
      icon={getIcon(preferredDesk)}
      label={preferredDesk?.name}
      isSelected={preferredDesk !== undefined}
      options={[
        { value: undefined, label: t('weekPlan.bestDesk'), description: t('weekPlan.bestDeskDescription') },
        ...[...desksById.values()].map((desk) => ({
          value: desk.id,
          label: desk.name,
          description: formatSpaceDetails(desk, t),
          icon: getIcon(desk),
        })),
      ]}
      value={chosenDesk?.id}
      onSelect={(deskId) => onChange(deskId ? desksById.get(deskId) : undefined)}
    />
  );
}
