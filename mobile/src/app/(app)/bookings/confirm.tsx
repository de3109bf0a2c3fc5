import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { BookingConfirmation } from '@/components/booking/BookingConfirmation';
import { useBookingDraftStore } from '@/stores/bookingDraftStore';

export default function BookingConfirmScreen(): ReactElement {
  const storedDraft = useBookingDraftStore((state) => state.draft);
  // Saving clears the stored draft before this screen has unmounted.
  const [initialDraft] = useState(storedDraft);
  const draft = storedDraft ?? initialDraft;

  return draft ? <BookingConfirmation draft={draft} /> : <Redirect href="/" />;
}
