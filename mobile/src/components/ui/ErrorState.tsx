import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/errorMessage';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CloudAlert} title={t('common.loadFailedTitle')} message={getErrorMessage(error, t)}>
      <Button label={t('common.retry')} variant="secondary" icon={RotateCw} onPress={onRetry} />
    </EmptyState>
  );
}
