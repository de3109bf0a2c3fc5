import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';

/** A titled card. Each child is one row. */
export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View>
      <SectionHeader title={title} />
      <ListGroup>{children}</ListGroup>
    </View>
  );
}
