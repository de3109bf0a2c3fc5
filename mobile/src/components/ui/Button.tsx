import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { shadows, type ColorName } from '@/theme/colors';
import { useThemeColors } from '@/theme/useTheme';

import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const variants = {
  primary: { tone: 'on-accent', className: '' },
  secondary: { tone: 'foreground', className: 'border border-border bg-card' },
  tinted: { tone: 'primary', className: 'bg-primary-tint' },
  neutral: { tone: 'foreground', className: 'bg-input' },
  danger: { tone: 'booked', className: 'bg-booked-tint' },
  text: { tone: 'primary', className: '' },
  dangerText: { tone: 'booked', className: '' },
  onAccent: { tone: 'accent', className: 'bg-on-accent' },
  onAccentMuted: { tone: 'on-accent', className: 'bg-accent-shade' },
  overlay: { tone: 'on-accent', className: 'bg-overlay' },
} satisfies Record<string, { tone: ColorName; className: string }>;

const sizes = {
  large: { textVariant: 'section', iconSize: 18, hitSlop: 0, className: 'min-h-[52px] px-4' },
  medium: { textVariant: 'label', iconSize: 18, hitSlop: 0, className: 'min-h-11 px-3' },
  small: { textVariant: 'control', iconSize: 16, hitSlop: 4, className: 'min-h-9 px-3.5' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { tone, className: variantClass } = variants[variant];
  const { textVariant, iconSize, hitSlop, className: sizeClass } = sizes[size];

  return (
    <PressableScale
      onPress={onPress}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      hitSlop={hitSlop}
      containerClassName={className}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-1.5',
        variantClass,
        sizeClass,
        disabled && 'opacity-50',
      )}
      style={variant === 'primary' && !disabled && shadows.accent}
    >
      {variant === 'primary' && <GradientFill />}
      {isLoading && <ActivityIndicator color={colors[tone]} />}
      {!isLoading && icon && <Icon icon={icon} tone={tone} size={iconSize} />}
      <Text variant={textVariant} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </PressableScale>
  );
}
