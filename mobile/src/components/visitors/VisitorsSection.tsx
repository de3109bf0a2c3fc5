import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentSection, type AttachmentListProps } from '@/components/booking/AttachmentSection';

export function VisitorsSection(props: AttachmentListProps): ReactElement {
  const { t } = useTranslation();
  const emptyRow = { icon: UserPlus, title: t('visitors.add'), subtitle: t('visitors.addHint') };
  return <AttachmentSection {...props} title={t('visitors.title')} emptyRow={emptyRow} />;
}
