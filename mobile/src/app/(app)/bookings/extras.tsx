import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { DraftExtrasForm } from '@/components/extras/DraftExtrasForm';
import { useBookingDraftStore } from '@/stores/bookingDraftStore';

export default function DraftExtrasScreen(): ReactElement {
  const draft = useBookingDraftStore((state) => state.draft);
  return draft ? <DraftExtrasForm draft={draft} /> : <Redirect href="/" />;
}
