import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fontFamilies } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useTheme';

export type BareTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

// BottomSheetTextInput forwards its ref to a TextInput, but declares gesture-handler's wrapper type.
const SheetTextInput = BottomSheetTextInput as ComponentType<BareTextInputProps>;

const styles = StyleSheet.create({
  input: {
    fontFamily: fontFamilies.regular,
    fontSize: 15,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

/** A themed input without a frame. Inside a sheet, it lifts the sheet above the keyboard. */
export function BareTextInput({ style, ...props }: BareTextInputProps): ReactElement {
  const colors = useThemeColors();
  const Input = useBottomSheetInternal(true) ? SheetTextInput : TextInput;
  return (
    <Input
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      style={[styles.input, { color: colors.foreground }, style]}
      {...props}
    />
  );
}
