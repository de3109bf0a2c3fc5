import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentSection, type AttachmentListProps } from '@/components/booking/AttachmentSection';
import { useServiceItems } from '@/hooks/useExtras';

/** Offers no action in a building without a catalogue. */
export function ExtrasSection({
  buildingId,
  rows,
  action,
}: AttachmentListProps & { buildingId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: items } = useServiceItems(buildingId);
  return (
    <AttachmentSection
      title={t('extras.title')}
      emptyRow={{ icon: Coffee, title: t('extras.add'), subtitle: t('extras.addHint') }}
      rows={rows}
      action={items?.length === 0 ? undefined : action}
    />
  );
}
