import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/navigation/QueryScreen';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { IconButton } from '@/components/ui/IconButton';
import { VisitorDetail } from '@/components/visitors/VisitorDetail';
import { VisitorDetailActions } from '@/components/visitors/VisitorDetailActions';
import { openVisitorEditor } from '@/components/visitors/visitorNavigation';
import { useVisitor } from '@/hooks/useVisitors';

export default function VisitorDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { visitorId } = useLocalSearchParams<{ visitorId: string }>();
  const query = useVisitor(visitorId);
  const visitor = query.data;
  if (!visitor) return <QueryScreen title={t('visitors.detail.title')} query={query} />;

  const editButton = visitor.status === 'expected' && (
    <IconButton icon={Pencil} label={t('visitors.edit.title')} onPress={() => openVisitorEditor(visitorId)} />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('visitors.detail.title')} trailing={editButton} />}
      footer={<VisitorDetailActions visitor={visitor} />}
      onRefresh={query.refetch}
    >
      <VisitorDetail visitor={visitor} />
    </Screen>
  );
}
