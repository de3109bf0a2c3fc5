import type { ComponentProps, ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { joinDetails } from '@/lib/text';
import type { Schemas } from '@/types/api';

interface ContactRowProps extends Pick<ComponentProps<typeof ListRow>, 'trailing' | 'onPress'> {
  contact: Schemas['VisitorContact'];
}

export function ContactRow({ contact, ...rowProps }: ContactRowProps): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      subtitle={joinDetails(contact.company, contact.email)}
      {...rowProps}
    />
  );
}
