import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';
import { compactMaxFontScale, fontFamilies } from '@/theme/tokens';

import { BareTextInput } from './BareTextInput';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Names what is counted, for screen readers. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
}

/** A count that is stepped or, for large values, typed. */
export function Stepper({ label, value, onChange, min = 0, max }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string>();

  function stepValue(delta: number): void {
    playSelectionHaptic();
    setTypedText(undefined);
    onChange(value + delta);
  }

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    setTypedText(digits);
    if (digits !== '') onChange(Math.min(max, Math.max(min, Number(digits))));
  }

  return (
    <View className="flex-row items-center">
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => stepValue(-1)}
      />
      <BareTextInput
        aria-label={label}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxLength={String(max).length}
        maxFontSizeMultiplier={compactMaxFontScale}
        value={typedText ?? String(value)}
        onChangeText={handleChangeText}
        onBlur={() => setTypedText(undefined)}
        style={{ width: 40, height: 44, textAlign: 'center', fontFamily: fontFamilies.semibold }}
      />
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}
