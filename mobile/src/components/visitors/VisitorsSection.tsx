import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader, type SectionHeaderProps } from '@/components/ui/SectionHeader';

interface VisitorsSectionProps {
  rows: ReactElement[];
  /** Absent when the visitors can no longer change. Without rows, it adds the first visitor. */
  action?: SectionHeaderProps['action'];
}

/** The visitors of a booking, saved or not. */
export function VisitorsSection({ rows, action }: VisitorsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const hasRows = rows.length > 0;
  if (!hasRows && !action) return null;

  return (
    <View>
      <SectionHeader title={t('visitors.title')} action={hasRows ? action : undefined} />
      <ListGroup>
        {hasRows ? (
          rows
        ) : (
          <ListRow
            icon={UserPlus}
            title={t('visitors.add')}
            subtitle={t('visitors.addHint')}
            aria-label={t('visitors.add')}
            onPress={action?.onPress}
          />
        )}
      </ListGroup>
    </View>
  );
}
