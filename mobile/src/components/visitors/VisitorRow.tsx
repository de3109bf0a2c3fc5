import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { joinDetails } from '@/lib/text';
import { isRoomReleased } from '@/lib/visitorStatus';
import type { ColorName } from '@/theme/colors';
import type { Schemas } from '@/types/api';

import { openVisitorDetail } from './visitorNavigation';
import { VisitorStatusBadge } from './VisitorStatusBadge';

interface VisitorRowProps {
  visitor: Schemas['Visitor'];
  details: string;
  hasBadge?: boolean;
}

function getDetailsTone(visitor: Schemas['Visitor']): ColorName | undefined {
  if (visitor.status === 'arrived') return 'free';
  const hasFailedInvitation = visitor.status === 'expected' && visitor.invitationStatus === 'failed';
  return hasFailedInvitation || isRoomReleased(visitor) ? 'occupied' : undefined;
}

export function VisitorRow({ visitor, details, hasBadge = true }: VisitorRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={visitor.name} />}
      title={visitor.name}
      subtitle={joinDetails(details, isRoomReleased(visitor) && t('visitors.roomReleased'))}
      subtitleTone={getDetailsTone(visitor)}
      trailing={hasBadge && <VisitorStatusBadge status={visitor.status} />}
      onPress={() => openVisitorDetail(visitor.id)}
    />
  );
}
