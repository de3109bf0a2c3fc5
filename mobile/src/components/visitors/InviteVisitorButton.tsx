import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { openVisitorInvitation } from './visitorNavigation';

export function InviteVisitorButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('visitors.invite.action')}
      icon={Plus}
      variant="tinted"
      size="small"
      onPress={openVisitorInvitation}
    />
  );
}
