import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomMargin } from '@/components/navigation/useContentBottomInset';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { ThemeProvider } from '@/theme/ThemeProvider';
import type { Schemas } from '@/types/api';

import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  subjectName: string;
  photos: Schemas['Photo'][];
  initialIndex?: number;
  /** Controls for the photo in view. */
  renderActions?: (photo: Schemas['Photo']) => ReactNode;
  onClose: () => void;
}

/** A modal and not a route, because a route would unmount the Space sheet and its booking form. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  const { subjectName: name, photos, initialIndex = 0, renderActions, onClose } = props;
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const listRef = useRef<FlatList>(null);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const total = photos.length;
  const currentIndex = Math.max(0, Math.min(scrolledIndex, total - 1));
  const currentPhoto = photos[currentIndex];
  const position = t('photos.position', { number: currentIndex + 1, total });
  useAnnouncement(total > 1 ? position : undefined);

  function showPhoto(index: number): void {
    setScrolledIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView>
        <ThemeProvider>
          <StatusBar style="light" />
          <View className="flex-1 bg-scrim" onAccessibilityEscape={onClose}>
            <FlatList
              ref={listRef}
              horizontal
              pagingEnabled
              showsHorizontalScrollIndicator={false}
              data={photos}
              keyExtractor={({ id }) => id}
              initialScrollIndex={initialIndex}
              initialNumToRender={1}
              windowSize={3}
              getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
              onScroll={({ nativeEvent }) =>
                setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
              }
              renderItem={({ item, index }) => (
                <ZoomablePhoto
                  photo={item}
                  label={t('photos.label', { name, number: index + 1, total })}
                  size={{ width, height }}
                />
              )}
            />
            <View className="absolute inset-x-4 flex-row items-center gap-2" style={{ top: insets.top + 8 }}>
              <IconButton variant="overlay" icon={X} label={t('photos.closeViewer')} onPress={onClose} />
              <View className="shrink rounded-full bg-overlay px-4 py-2">
                <Text variant="label" tone="on-accent" numberOfLines={1}>
                  {name}
                </Text>
              </View>
              <View className="grow" />
              {currentPhoto && renderActions?.(currentPhoto)}
            </View>
            {total > 1 && (
              <View
                className="absolute flex-row items-center gap-2 self-center"
                style={{ bottom: bottomMargin }}
              >
                <IconButton
                  variant="overlay"
                  icon={ChevronLeft}
                  label={t('photos.previous')}
                  disabled={currentIndex === 0}
                  onPress={() => showPhoto(currentIndex - 1)}
                />
                <View className="rounded-full bg-overlay px-4 py-2">
                  <Text variant="label" tone="on-accent">
                    {position}
                  </Text>
                </View>
                <IconButton
                  variant="overlay"
                  icon={ChevronRight}
                  label={t('photos.next')}
                  disabled={currentIndex === total - 1}
                  onPress={() => showPhoto(currentIndex + 1)}
                />
              </View>
            )}
          </View>
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
