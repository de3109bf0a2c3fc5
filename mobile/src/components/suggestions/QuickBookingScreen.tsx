import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openBookingConfirmation } from '@/components/booking/bookingNavigation';
import { completeBooking } from '@/components/booking/completeBooking';
import { ConfirmButtons } from '@/components/booking/ConfirmButtons';
import { SecondDeskNotice } from '@/components/booking/SecondDeskNotice';
import { spaceTypeIcons } from '@/components/booking/spaceTypeIcons';
import { showSpaceTypeOnMap } from '@/components/map/mapNavigation';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ListSkeleton, Skeleton } from '@/components/ui/Skeleton';
import { useCreateBooking } from '@/hooks/useBookingMutations';
import { useSuggestions, type SuggestionCriteria } from '@/hooks/useSuggestions';
import type { BookingPeriod } from '@/lib/bookingRequest';
import { getVisibleData } from '@/lib/queryData';
import { getSuggestionKey } from '@/lib/suggestions';
import { hasErrorCode } from '@/services/apiError';
import { updatePreferences } from '@/stores/preferencesStore';
import type { Schemas } from '@/types/api';

import { ProposalCard } from './ProposalCard';
import { SuggestionRow } from './SuggestionRow';

export interface Proposal {
  period: BookingPeriod;
  request: Schemas['BookingRequest'];
  reason: string;
}

interface QuickBookingScreenProps extends PropsWithChildren {
  title: string;
  criteria: SuggestionCriteria & { type: 'room' | 'desk' };
  createProposal: (suggestion: Schemas['Suggestion']) => Proposal;
}

const skeleton = (
  <>
    <Skeleton className="h-44 rounded-card" />
    <ListSkeleton />
  </>
);

/** Proposes the best space for `criteria`, and books it with one press. `children` edit the criteria. */
export function QuickBookingScreen({
  title,
  criteria,
  createProposal,
  children,
}: QuickBookingScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useSuggestions({ ...criteria, limit: 4 });
  const createBooking = useCreateBooking(['booking_conflict']);
  const [chosenKey, setChosenKey] = useState<string>();
  const { type, buildingId, start, end } = criteria;
  const suggestions = getVisibleData(query)?.items ?? [];
  const selected = suggestions.find((item) => getSuggestionKey(item) === chosenKey) ?? suggestions[0];
  const alternatives = suggestions.filter((item) => item !== selected);
  const proposal = selected && createProposal(selected);

  function saveBooking(body: Schemas['BookingRequest']): void {
    createBooking.mutate(body, { onSuccess: completeBooking, onError: () => void query.refetch() });
  }

  function chooseOnMap(): void {
    updatePreferences({ buildingId });
    showSpaceTypeOnMap(type, { start: new Date(start), end: new Date(end) });
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      onRefresh={query.refetch}
      footer={
        proposal && (
          <ConfirmButtons
            period={proposal.period}
            isSaving={createBooking.isPending || query.isPlaceholderData}
            onConfirm={(options) => saveBooking({ ...proposal.request, ...options })}
          />
        )
      }
    >
      <View>{children}</View>
      {hasErrorCode(createBooking.error, 'booking_conflict') && (
        <Notice tone="booked" message={t('suggestions.justTaken')} />
      )}
      {selected?.reason === 'otherTime' && <Notice tone="occupied" message={t('suggestions.earliest')} />}
      <View>
        <QueryView query={query} skeleton={skeleton}>
          {() =>
            proposal ? (
              <ProposalCard period={proposal.period} reason={proposal.reason} />
            ) : (
              <EmptyState
                icon={spaceTypeIcons[type]}
                title={t(`suggestions.${type}.emptyTitle`)}
                message={t(`suggestions.${type}.emptyMessage`)}
              />
            )
          }
        </QueryView>
      </View>
      {proposal && <SecondDeskNotice period={proposal.period} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow basis-36"
          label={t('suggestions.chooseOnMap')}
          icon={MapIcon}
          variant="secondary"
          size="medium"
          onPress={chooseOnMap}
        />
        {proposal && type === 'room' && (
          <Button
            className="grow basis-36"
            label={t('suggestions.room.addDetails')}
            icon={Pencil}
            variant="secondary"
            size="medium"
            disabled={query.isPlaceholderData}
            onPress={() =>
              openBookingConfirmation({ space: proposal.period.space, request: proposal.request })
            }
          />
        )}
      </View>
      {alternatives.length > 0 && (
        <View>
          <SectionHeader title={t('suggestions.alternatives')} />
          <ListGroup>
            {alternatives.map((suggestion) => (
              <SuggestionRow
                key={getSuggestionKey(suggestion)}
                suggestion={suggestion}
                actionLabel={t('suggestions.choose')}
                onPress={() => setChosenKey(getSuggestionKey(suggestion))}
              />
            ))}
          </ListGroup>
        </View>
      )}
    </Screen>
  );
}
