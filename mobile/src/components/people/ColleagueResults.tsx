import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { useColleagueSearch } from '@/hooks/useColleagues';

import { ColleagueRow } from './ColleagueRow';

export function ColleagueResults({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const query = useColleagueSearch(text);

  return (
    <QueryView query={query}>
      {({ items, isTruncated }) =>
        items.length > 0 ? (
          <>
            <ListGroup>
              {items.map((colleague) => (
                <ColleagueRow key={colleague.id} colleague={colleague} />
              ))}
            </ListGroup>
            {isTruncated && <Notice message={t('people.moreResults')} />}
          </>
        ) : (
          <EmptyState
            icon={SearchX}
            title={t('people.noResultsTitle')}
            message={t('people.noResultsMessage')}
          />
        )
      }
    </QueryView>
  );
}
