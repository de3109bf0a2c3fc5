import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useThemeColors } from '@/theme/useTheme';

const variantClasses = {
  wordmark: 'font-bold text-wordmark tracking-[-1px]',
  title: 'font-bold text-title tracking-[-0.4px]',
  heading: 'font-bold text-heading',
  section: 'font-semibold text-section',
  label: 'font-semibold text-body',
  body: 'font-regular text-body',
  control: 'font-semibold text-control',
  chip: 'font-medium text-control',
  caption: 'font-regular text-caption',
  badge: 'font-semibold text-badge',
  footnote: 'font-medium text-badge',
  planLabel: 'font-semibold text-[10px] leading-[12px]',
  tab: 'font-medium text-tab',
  selectedTab: 'font-bold text-tab',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variantClasses;
  /** Defaults to `secondary` for a caption and to `foreground` otherwise. */
  tone?: ColorName;
}

export function Text({ variant = 'body', tone, className, style, ...props }: TextProps): ReactElement {
  const color = useThemeColors()[tone ?? (variant === 'caption' ? 'secondary' : 'foreground')];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={clsx(variantClasses[variant], className)}
      // NativeWind may append to a style array in place, so a memoised one would keep an earlier variant.
      style={StyleSheet.flatten([{ color }, style])}
      {...props}
    />
  );
}
