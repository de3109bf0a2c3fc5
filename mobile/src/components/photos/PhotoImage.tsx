import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useAuthenticatedSource } from '@/hooks/useAuthenticatedSource';
import { durationsMs } from '@/theme/tokens';
import type { Schemas } from '@/types/api';

interface PhotoImageProps {
  photo: Schemas['Photo'];
  contentFit?: ImageContentFit;
}

/** Fills its parent, which carries the accessibility label. */
export function PhotoImage({ photo, contentFit = 'cover' }: PhotoImageProps): ReactElement {
  const source = useAuthenticatedSource(photo.url);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View className="absolute inset-0 items-center justify-center">
      {hasFailed && <Icon icon={ImageOff} tone="outline" size={24} />}
      <Image
        source={source}
        alt=""
        accessible={false}
        contentFit={contentFit}
        cachePolicy="memory-disk"
        transition={durationsMs.short}
        onError={() => setHasFailed(true)}
        onLoad={() => setHasFailed(false)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
