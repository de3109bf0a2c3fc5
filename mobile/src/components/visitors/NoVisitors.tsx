import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import type { VisitorScope } from './VisitorFilterBar';
import { openVisitorInvitation, openWalkInRegistration } from './visitorNavigation';

export function NoVisitors({ scope }: { scope: VisitorScope }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Users}
      title={t(`visitors.empty.${scope}.title`)}
      message={t(`visitors.empty.${scope}.message`)}
    >
      <Button
        label={t(`visitors.empty.${scope}.action`)}
        icon={UserPlus}
        onPress={scope === 'own' ? openVisitorInvitation : openWalkInRegistration}
      />
    </EmptyState>
  );
}
