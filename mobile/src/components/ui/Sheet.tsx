import { BottomSheetBackdrop, BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useTheme';

import { SheetContent } from './SheetContent';
import { SheetContainer } from './SheetProvider';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called when the user dismisses the sheet: by dragging, the backdrop or Android's back button. */
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** Shown above the title, such as an `IconTile`. */
  leading?: ReactNode;
  /** Pass false if the content handles vertical drags itself. */
  isContentDraggable?: boolean;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
      style={[props.style, { backgroundColor: colors.scrim }]}
    />
  );
}

function PresentedSheet({
  onClose,
  title,
  subtitle,
  leading,
  isContentDraggable = true,
  children,
}: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    // A modal that is only unmounted stays on screen if its opening animation has not started yet.
    return () => modal?.dismiss();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  // The modal also reports the closing animation that follows an unmount, when the ref is null.
  function handleDismiss(): void {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 12}
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={isContentDraggable}
      enableBlurKeyboardOnGesture
      backdropComponent={Backdrop}
      containerComponent={SheetContainer}
      backgroundStyle={{
        backgroundColor: colors.card,
        borderRadius: 0,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
      }}
      handleIndicatorStyle={{ backgroundColor: colors.border, width: 36 }}
    >
      <SheetContent onEscape={onClose}>
        {leading}
        {title ? (
          <View className="gap-0.5">
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
          </View>
        ) : null}
        {children}
      </SheetContent>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet as tall as its content, hidden while another screen covers its own.
 * The content renders in a portal, so context providers such as Formik belong inside of it.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const isFocused = useIsFocused();
  return props.isOpen && isFocused ? <PresentedSheet {...props} /> : null;
}
