import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <Text variant="caption" tone="booked" role="alert">
      {message}
    </Text>
  );
}
