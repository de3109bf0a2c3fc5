import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useVisitorContacts } from '@/hooks/useVisitors';
import { matchesSearchText } from '@/lib/text';
import { getContactKey } from '@/lib/visitorForm';
import type { Schemas } from '@/types/api';

import { ContactRow } from './ContactRow';

type Contact = Schemas['VisitorContact'];

const maxSuggestionCount = 8;

interface EarlierVisitorsProps {
  /** The name typed so far, which narrows the list. */
  searchText: string;
  excludedContacts: Contact[];
  onSelect: (contact: Contact) => void;
}

/** A shortcut beside a form, so it shows nothing while the contacts are loading or unavailable. */
export function EarlierVisitors({
  searchText,
  excludedContacts,
  onSelect,
}: EarlierVisitorsProps): ReactElement | null {
  const { t } = useTranslation();
  const excludedKeys = excludedContacts.map(getContactKey);
  const contacts = (useVisitorContacts().data ?? [])
    .filter((contact) => !excludedKeys.includes(getContactKey(contact)))
    .filter(({ name, company }) => matchesSearchText([name, company].join(' '), searchText))
    .slice(0, maxSuggestionCount);
  if (contacts.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('visitors.earlier.title')} />
      <ListGroup>
        {contacts.map((contact) => (
          <ContactRow
            key={getContactKey(contact)}
            contact={contact}
            trailing={
              <Button
                label={t('visitors.earlier.select')}
                accessibilityLabel={t('visitors.earlier.selectLabel', { name: contact.name })}
                variant="tinted"
                size="small"
                onPress={() => onSelect(contact)}
              />
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}
