import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { preventDetailBreaks } from '@/lib/text';
import type { ColorName } from '@/theme/colors';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ListRowProps extends AccessibilityProps {
  title: string;
  /** Shown on the title's line, which leaves the full width to a long `subtitle`. */
  badge?: ReactNode;
  subtitle?: string;
  subtitleTone?: ColorName;
  /** Shorthand for an `IconTile` as `leading`. */
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Moves below the text when the row is too narrow. Defaults to a chevron in a pressable row without `badge`. */
  trailing?: ReactNode;
  /** Keeps `trailing` beside the text in a narrower row. */
  hasShortText?: boolean;
  /** Controls below a pressable row. Screen readers cannot reach a control inside of one. */
  footer?: ReactNode;
  onPress?: () => void;
}

const rowClass = 'min-h-16 flex-row items-center gap-3 px-3.5 py-3';

export function ListRow({
  title,
  badge,
  subtitle,
  subtitleTone,
  icon,
  leading = icon && <IconTile icon={icon} />,
  onPress,
  trailing = onPress && !badge && <Icon icon={ChevronRight} tone="secondary" size={18} />,
  hasShortText,
  footer,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
        <View className={hasShortText ? 'grow basis-24' : 'grow basis-32'}>
          {badge ? (
            <View className="flex-row flex-wrap items-start gap-x-2 pb-0.5">
              <Text variant="label" className="grow basis-20 pt-px">
                {title}
              </Text>
              {badge}
            </View>
          ) : (
            <Text variant="label">{title}</Text>
          )}
          {subtitle ? (
            <Text variant="caption" tone={subtitleTone}>
              {preventDetailBreaks(subtitle)}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
    </>
  );

  return (
    <View>
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          className={`${rowClass} active:opacity-60`}
          {...accessibilityProps}
        >
          {content}
        </Pressable>
      ) : (
        <View className={rowClass} {...accessibilityProps}>
          {content}
        </View>
      )}
      {footer ? <View className="flex-row flex-wrap gap-2 pb-3 pl-[66px] pr-3.5">{footer}</View> : null}
    </View>
  );
}
