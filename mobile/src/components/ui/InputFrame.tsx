import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontFamilies } from '@/theme/tokens';

import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { Text } from './Text';

interface InputFrameProps extends BareTextInputProps {
  backgroundClass: string;
  insetLabel?: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

const styles = StyleSheet.create({
  input: { minHeight: 48 },
  // Extends over the label, so that the whole frame is the touch target.
  labelledInput: { minHeight: 52, marginTop: -25, paddingTop: 18, fontFamily: fontFamilies.medium },
});

/** An input in a border that shows focus and validity. */
export function InputFrame({
  backgroundClass,
  insetLabel,
  isInvalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputFrameProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <View
      className={clsx(
        'flex-row items-center gap-2.5 rounded-input border pl-3.5',
        backgroundClass,
        isInvalid ? 'border-booked' : validBorderClass,
        trailing ? 'pr-0.5' : 'pr-3.5',
      )}
    >
      {leading}
      <View className="flex-1">
        {insetLabel ? (
          <Text variant="caption" className="pt-[7px]">
            {insetLabel}
          </Text>
        ) : null}
        <BareTextInput
          {...props}
          style={insetLabel ? styles.labelledInput : styles.input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </View>
      {trailing}
    </View>
  );
}
