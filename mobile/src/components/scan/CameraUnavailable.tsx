import CameraOff from 'lucide-react-native/icons/camera-off';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

interface CameraUnavailableProps extends PropsWithChildren {
  reason: 'denied' | 'blocked' | 'failed';
  onRetry: () => void;
}

/** `children` are the other ways to find a space. */
export function CameraUnavailable({ reason, onRetry, children }: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const keyPrefix = reason === 'failed' ? 'scan.camera.failed' : 'scan.camera.denied';
  return (
    <Screen header={<ScreenHeader title={t('scan.title')} />}>
      <View className="grow justify-center">
        <EmptyState icon={CameraOff} title={t(`${keyPrefix}.title`)} message={t(`${keyPrefix}.message`)}>
          {reason === 'blocked' ? (
            <Button label={t('scan.openSettings')} onPress={() => void Linking.openSettings()} />
          ) : (
            <Button label={t(reason === 'denied' ? 'scan.camera.allow' : 'common.retry')} onPress={onRetry} />
          )}
          {children}
        </EmptyState>
      </View>
    </Screen>
  );
}
