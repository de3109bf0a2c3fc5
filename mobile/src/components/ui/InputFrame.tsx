import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { BareTextInput, type BareTextInputProps } from './BareTextInput';

interface InputFrameProps extends BareTextInputProps {
  backgroundClass: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** An input in a border that shows focus and validity. */
export function InputFrame({
  backgroundClass,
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
      <BareTextInput
        {...props}
        style={{ flex: 1, minWidth: 0, minHeight: 48 }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}
