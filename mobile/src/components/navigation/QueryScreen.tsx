import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { useLoadError } from '@/hooks/useLoadError';
import { hasErrorCode } from '@/services/apiError';

import { navigateBack } from './navigateBack';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface QueryScreenProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
}

/** Stands in for a screen that cannot render until `query` has data. */
export function QueryScreen<Data>({ title, query, skeleton }: QueryScreenProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { error } = useLoadError(query);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {hasErrorCode(error, 'not_found') ? (
        <EmptyState icon={SearchX} title={t('common.notFoundTitle')} message={t('errors.not_found')}>
          <Button label={t('common.goBack')} variant="secondary" onPress={navigateBack} />
        </EmptyState>
      ) : (
        <QueryView query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}
