import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { shadows } from '@/theme/colors';

/** A surface without padding of its own. */
export function Card({ className, ...props }: Omit<ViewProps, 'style'>): ReactElement {
  return (
    <View
      className={clsx('rounded-card border border-border bg-card', className)}
      style={shadows.card}
      {...props}
    />
  );
}
