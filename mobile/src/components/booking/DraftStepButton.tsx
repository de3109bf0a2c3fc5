import { useFormikContext } from 'formik';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { applyFormValues, type BookingFormValues } from '@/lib/bookingForm';
import type { BookingDraft } from '@/lib/bookingRequest';

interface DraftStepButtonProps {
  label: string;
  icon: LucideIcon;
  draft: BookingDraft;
  onOpen: (draft: BookingDraft) => void;
}

/** Leads from the enclosing booking form to an optional step before the confirmation. */
export function DraftStepButton({ label, icon, draft, onOpen }: DraftStepButtonProps): ReactElement {
  const { values, validateForm, submitForm } = useFormikContext<BookingFormValues>();

  async function openStep(): Promise<void> {
    const isValid = Object.keys(await validateForm()).length === 0;
    if (isValid) onOpen(applyFormValues(draft, values));
    else await submitForm(); // Shows the errors.
  }

  return (
    <Button
      className="grow basis-36"
      label={label}
      icon={icon}
      variant="secondary"
      size="medium"
      onPress={() => void openStep()}
    />
  );
}
