import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { DraftVisitorsForm } from '@/components/visitors/DraftVisitorsForm';
import { useBookingDraftStore } from '@/stores/bookingDraftStore';

export default function DraftVisitorsScreen(): ReactElement {
  const draft = useBookingDraftStore((state) => state.draft);
  return draft ? <DraftVisitorsForm draft={draft} /> : <Redirect href="/" />;
}
