import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { getErrorMessage } from '@/lib/errorMessage';
import { hasErrorCode } from '@/services/apiError';

import { ScanAgainButton, SearchButton } from './ScanButtons';
import { ScanMessage } from './ScanMessage';

export function ScanError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();

  if (hasErrorCode(error, 'not_found')) {
    return (
      <ScanMessage
        icon={ScanSearch}
        tone="occupied"
        title={t('scan.unknown.title')}
        message={t('scan.unknown.message')}
      >
        <SearchButton />
        <ScanAgainButton />
      </ScanMessage>
    );
  }

  const isOffline = hasErrorCode(error, 'offline');
  return (
    <ScanMessage
      icon={isOffline ? WifiOff : CloudAlert}
      tone="neutral"
      title={t(isOffline ? 'common.offlineTitle' : 'scan.failed')}
      message={isOffline ? t('scan.offline') : getErrorMessage(error)}
    >
      {!hasErrorCode(error, 'licence_required') && <Button label={t('common.retry')} onPress={onRetry} />}
      <ScanAgainButton label={t('common.close')} />
    </ScanMessage>
  );
}
