import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useFieldError } from '@/components/ui/useFieldError';
import { useHostSearch } from '@/hooks/useVisitors';
import type { WalkInFormValues } from '@/lib/visitorForm';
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

/** The `host` and `hostSearchText` fields of `WalkInFormValues`. */
export function HostField(): ReactElement {
  const { t } = useTranslation();
  const { values, submitCount, setFieldValue } = useFormikContext<WalkInFormValues>();
  const { host, hostSearchText } = values;
  const error = useFieldError('hostSearchText');
  const trimmedText = hostSearchText.trim();
  const setHost = (selectedHost?: Host): void => void setFieldValue('host', selectedHost);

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
                onPress={() => setHost(undefined)}
              />
            }
          />
        </ListGroup>
      ) : (
        <View className="gap-3">
          <SearchField
            label={t('visitors.walkIn.searchHost')}
            value={hostSearchText}
            onChangeText={(text) => void setFieldValue('hostSearchText', text)}
          />
          {submitCount > 0 && <FieldError message={error} />}
          {trimmedText ? (
            <HostResults searchText={trimmedText} onSelect={setHost} />
          ) : (
            <Notice message={t('visitors.walkIn.hostHint')} />
          )}
        </View>
      )}
    </View>
  );
}
