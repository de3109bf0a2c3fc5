import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { maxTextLength } from '@/lib/text';

import type { BareTextInputProps } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';

interface SearchFieldProps extends BareTextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputFrame
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={maxTextLength}
      backgroundClass="bg-card"
      leading={<Icon icon={Search} tone="secondary" size={18} />}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            tone="secondary"
            icon={CircleX}
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
