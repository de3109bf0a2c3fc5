import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader, type SectionHeaderProps } from '@/components/ui/SectionHeader';

export interface AttachmentListProps {
  rows: ReactElement[];
  /** Absent when the list can no longer change. Without rows, it adds the first one. */
  action?: SectionHeaderProps['action'];
}

interface AttachmentSectionProps extends AttachmentListProps {
  title: string;
  emptyRow: { icon: LucideIcon; title: string; subtitle: string };
}

/** The extras or the visitors of a booking, saved or not. */
export function AttachmentSection({
  title,
  emptyRow,
  rows,
  action,
}: AttachmentSectionProps): ReactElement | null {
  const hasRows = rows.length > 0;
  if (!hasRows && !action) return null;

  return (
    <View>
      <SectionHeader title={title} action={hasRows ? action : undefined} />
      <ListGroup>
        {hasRows ? rows : <ListRow {...emptyRow} aria-label={emptyRow.title} onPress={action?.onPress} />}
      </ListGroup>
    </View>
  );
}
