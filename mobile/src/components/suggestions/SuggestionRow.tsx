import type { ReactElement } from 'react';

import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useTextContext } from '@/hooks/useTextContext';
import { formatPeriod } from '@/lib/bookingText';
import { getLocalDate } from '@/lib/buildingTime';
import { formatSpaceDetails } from '@/lib/suggestions';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/types/api';

interface SuggestionRowProps {
  suggestion: Schemas['Suggestion'];
  actionLabel: string;
  disabled?: boolean;
  onPress: () => void;
}

export function SuggestionRow({ suggestion, actionLabel, ...buttonProps }: SuggestionRowProps): ReactElement {
  const { space, reason, start } = suggestion;
  const textContext = useTextContext(space.timezone);
  const { t, formatter, now } = textContext;
  const day = formatter.formatDay(getLocalDate(start, space.timezone), now);

  return (
    <ListRow
      icon={spaceTypeIcons[space.type]}
      title={space.name}
      subtitle={joinDetails(
        reason === 'otherTime' && `${day} ${formatPeriod(suggestion, textContext)}`,
        reason === 'favourite' && t('suggestions.favourite.label'),
        formatSpaceDetails(space, t),
      )}
      hasShortText={reason !== 'otherTime'}
      trailing={
        <Button
          {...buttonProps}
          variant="tinted"
          size="small"
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${space.name}`}
        />
      }
    />
  );
}
