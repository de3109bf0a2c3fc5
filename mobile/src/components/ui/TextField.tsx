import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BareTextInputProps } from './BareTextInput';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { Text } from './Text';

export interface TextFieldProps extends BareTextInputProps {
  label: string;
  /** Shows the label inside the frame, to match date and time fields. */
  isLabelInset?: boolean;
  hint?: string;
  error?: string;
}

/** Place it on a card or a sheet. With `secureTextEntry`, it has a button that reveals the text. */
export function TextField({
  label,
  isLabelInset,
  hint,
  error,
  secureTextEntry,
  className,
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View className={className}>
      <View className="gap-1.5">
        {!isLabelInset && <Text variant="caption">{label}</Text>}
        <InputFrame
          aria-label={label}
          insetLabel={isLabelInset ? label : undefined}
          backgroundClass="bg-input"
          isInvalid={Boolean(error)}
          secureTextEntry={secureTextEntry && !isRevealed}
          trailing={
            secureTextEntry && (
              <IconButton
                variant="plain"
                tone="secondary"
                icon={isRevealed ? EyeOff : Eye}
                label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
                onPress={() => setIsRevealed(!isRevealed)}
              />
            )
          }
          {...props}
        />
        {hint && !error ? <Text variant="caption">{hint}</Text> : null}
        <FieldError message={error} />
      </View>
    </View>
  );
}
