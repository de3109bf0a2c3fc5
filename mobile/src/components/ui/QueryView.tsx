import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useLoadError } from '@/hooks/useLoadError';
import { getVisibleData } from '@/lib/queryData';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  /** Renders the data, which may be cached. Omit it where a list beside this component renders the data. */
  children?: (data: Data) => ReactNode;
}

/** Shows a query's data or, while there is none, its loading, offline or error state. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { error, retry } = useLoadError(query);
  const data = getVisibleData(query);

  if (data !== undefined) return <>{children?.(data)}</>;
  if (query.isPaused || (error && !isOnline)) {
    return (
      <EmptyState icon={WifiOff} title={t('common.offlineTitle')} message={t('common.offlineMessage')} />
    );
  }
  if (error) return <ErrorState error={error} onRetry={retry} />;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="grow gap-3">
      {skeleton}
    </View>
  );
}
