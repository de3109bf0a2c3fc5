import { clsx } from 'clsx';
import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card of rows with dividers between them. */
export function ListGroup({ children, className }: PropsWithChildren<{ className?: string }>): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className={className}>
      {rows.map((row, index) => (
        <View key={row.key} className={clsx(index > 0 && 'border-t border-border')}>
          {row}
        </View>
      ))}
    </Card>
  );
}

/** One row's slice of a `ListGroup`, for virtualised lists. */
export function ListGroupItem({
  children,
  index,
  count,
}: PropsWithChildren<{ index: number; count: number }>): ReactElement {
  return (
    <View
      className={clsx(
        'border-x border-t border-border bg-card',
        index === 0 && 'rounded-t-card',
        index === count - 1 && 'rounded-b-card border-b',
      )}
    >
      {children}
    </View>
  );
}
