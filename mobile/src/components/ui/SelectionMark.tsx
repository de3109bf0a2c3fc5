import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

/** The mark of a radio or checkbox row. The row carries the role and the state. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View
      className={clsx(
        'h-[26px] w-[26px] items-center justify-center rounded-full',
        isSelected ? 'bg-accent' : 'border-2 border-outline',
      )}
    >
      {isSelected && <Icon icon={Check} tone="on-accent" size={16} />}
    </View>
  );
}
