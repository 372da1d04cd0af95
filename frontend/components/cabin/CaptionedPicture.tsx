import { Image } from 'expo-image';
import { type ReactNode, useRef } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';

import { lightColors, typography } from '@/config/theme';
import type { CaptionRequest } from '@/hooks/documents/useSnapshotShare';

const CAPTION_SIZES_PX = { padding: 44, title: 48, subtitle: 32 };

interface CaptionedPictureProps extends CaptionRequest {
  title: string;
  subtitle: string;
}

/** The picture that is shared. It is laid out invisibly, at one screen pixel for each of the image's. */
export function CaptionedPicture({ image, title, subtitle, onDisplay }: CaptionedPictureProps): ReactNode {
  const viewRef = useRef<View>(null);
  const convertToPoints = (lengthPx: number): number => lengthPx / PixelRatio.get();

  return (
    <View aria-hidden style={styles.hiddenFrame}>
      <View
        ref={viewRef}
        collapsable={false}
        style={[styles.picture, { width: convertToPoints(image.width) }]}
      >
        <Image
          testID="captioned-image"
          source={{ uri: image.uri }}
          accessibilityLabel=""
          cachePolicy="none"
          onDisplay={() => viewRef.current && onDisplay(viewRef.current)}
          style={{ height: convertToPoints(image.height) }}
        />
        <View style={{ padding: convertToPoints(CAPTION_SIZES_PX.padding) }}>
          <Text
            allowFontScaling={false}
            style={[styles.title, { fontSize: convertToPoints(CAPTION_SIZES_PX.title) }]}
          >
            {title}
          </Text>
          <Text
            allowFontScaling={false}
            style={[styles.subtitle, { fontSize: convertToPoints(CAPTION_SIZES_PX.subtitle) }]}
          >
            {subtitle}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hiddenFrame: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  picture: { position: 'absolute', backgroundColor: lightColors.surface },
  title: { fontFamily: typography.title.fontFamily, color: lightColors.onSurface },
  subtitle: { fontFamily: typography.caption.fontFamily, color: lightColors.onSurfaceMuted },
});
