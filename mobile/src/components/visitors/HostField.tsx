import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useHostSearch } from '@/hooks/useVisitors';
import type { Schemas } from '@/types/api';

import { ContactRow } from './ContactRow';

type Host = Schemas['VisitorHost'];

function toHostContact({ displayName, email }: Host): Schemas['VisitorContact'] {
  return { name: displayName, email };
}

function HostResults({
  searchText,
  onSelect,
}: {
  searchText: string;
  onSelect: (host: Host) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useHostSearch(searchText)} skeleton={<ListSkeleton rowCount={1} />}>
      {(hosts) =>
        hosts.length === 0 ? (
          <Notice message={t('visitors.walkIn.noHost')} />
        ) : (
          <ListGroup>
            {hosts.map((host) => (
              <ContactRow key={host.id} contact={toHostContact(host)} onPress={() => onSelect(host)} />
            ))}
          </ListGroup>
        )
      }
    </QueryView>
  );
}

interface HostFieldProps {
  host: Host | undefined;
  onChange: (host: Host | undefined) => void;
}

export function HostField({ host, onChange }: HostFieldProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const trimmedText = searchText.trim();

  return (
    <View>
      <SectionHeader title={t('visitors.detail.host')} />
      {host ? (
        <ListGroup>
          <ContactRow
            contact={toHostContact(host)}
            trailing={
              <Button
                label={t('visitors.walkIn.changeHost')}
                variant="tinted"
                size="small"
                onPress={() => onChange(undefined)}
              />
            }
          />
        </ListGroup>
      ) : (
        <View className="gap-3">
          <SearchField
            label={t('visitors.walkIn.searchHost')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {trimmedText ? (
            <HostResults searchText={trimmedText} onSelect={onChange} />
          ) : (
            <Notice message={t('visitors.walkIn.hostHint')} />
          )}
        </View>
      )}
    </View>
  );
}
