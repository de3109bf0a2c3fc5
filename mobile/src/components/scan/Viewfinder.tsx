import { StatusBar } from 'expo-status-bar';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { navigateBack } from '@/components/navigation/navigateBack';
import { OfflineBanner } from '@/components/navigation/OfflineBanner';
import { useBottomMargin } from '@/components/navigation/useContentBottomInset';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { startCameraScan } from '@/stores/scanStore';
import { useThemeColors } from '@/theme/useTheme';

const frameSize = 232;
const frameCorners =
  'M2 54V28A26 26 0 0 1 28 2h26M178 2h26a26 26 0 0 1 26 26v26M230 178v26a26 26 0 0 1-26 26h-26M54 230H28a26 26 0 0 1-26-26v-26';

interface ViewfinderProps extends PropsWithChildren {
  isCameraOn: boolean;
  onCameraError: () => void;
}

/** The camera preview with its controls. `children` are the other ways to find a space. */
export function Viewfinder({ isCameraOn, onCameraError, children }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useDeviceServices();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View className="flex-1 bg-scrim">
      <StatusBar style="light" />
      {isCameraOn && (
        <camera.QrScanner isTorchOn={isTorchOn} onScan={startCameraScan} onError={onCameraError} />
      )}
      <View className="pointer-events-none absolute inset-0 bg-accent-shade" />
      <View className="flex-row items-center gap-2 px-[18px] pb-1.5" style={{ paddingTop: insets.top + 6 }}>
        <IconButton icon={X} label={t('common.close')} variant="overlay" onPress={navigateBack} />
        <View className="flex-1 items-center">
          <View className="rounded-card bg-overlay px-4 py-2">
            <Text variant="section" tone="on-accent" role="heading" className="text-center">
              {t('scan.title')}
            </Text>
          </View>
        </View>
        <IconButton
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
          variant="overlay"
          disabled={!isCameraOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <OfflineBanner />
      <View aria-hidden className="pointer-events-none flex-1 items-center justify-center">
        <Svg width={frameSize} height={frameSize}>
          <Path
            d={frameCorners}
            fill="none"
            stroke={colors['on-accent']}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View
        className="flex-row flex-wrap justify-center gap-2 px-5"
        style={{ paddingBottom: bottomMargin + 64 }}
      >
        {children}
      </View>
    </View>
  );
}
