import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

import { navigateBack } from './navigateBack';

interface ScreenHeaderProps {
  title: string;
  trailing?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({ title, trailing, onBack = navigateBack }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-[18px] py-1.5">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
      <Text variant="section" role="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
