import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/navigation/QueryScreen';
import { EditVisitorForm } from '@/components/visitors/EditVisitorForm';
import { useVisitor } from '@/hooks/useVisitors';

export default function EditVisitorScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useVisitor(useLocalSearchParams<{ visitorId: string }>().visitorId);
  return query.data ? (
    <EditVisitorForm visitor={query.data} />
  ) : (
    <QueryScreen title={t('visitors.edit.title')} query={query} />
  );
}
