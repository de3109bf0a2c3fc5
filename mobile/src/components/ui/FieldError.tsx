import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text variant="caption" tone="booked" role="alert">
      {message}
    </Text>
  );
}
