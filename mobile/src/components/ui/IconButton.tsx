import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/colors';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const variantClasses = {
  outlined: 'border border-border bg-card',
  plain: '',
  /** For use over a photo or the camera. */
  overlay: 'bg-overlay',
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantClasses;
  tone?: ColorName;
  isFilled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  tone = variant === 'overlay' ? 'on-accent' : 'foreground',
  isFilled,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      containerClassName="h-11 w-11 p-0.5"
      className={clsx(
        'items-center justify-center rounded-full',
        variantClasses[variant],
        disabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} tone={tone} isFilled={isFilled} />
    </PressableScale>
  );
}
