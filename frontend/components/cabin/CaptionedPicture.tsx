import { Image } from 'expo-image';
import { type ReactNode, useRef } from 'react';
import { PixelRatio, StyleSheet, type TextStyle, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { lightColors } from '@/config/theme';
import type { CaptionRequest } from '@/hooks/documents/useSnapshotShare';

const CAPTION_SIZES_PX = { padding: 44, title: 48, subtitle: 32 };
const LINE_HEIGHT_FACTOR = 1.4;

interface CaptionedPictureProps extends CaptionRequest {
  title: string;
  subtitle: string;
}

function convertToPoints(lengthPx: number): number {
  return lengthPx / PixelRatio.get();
}

function computeTextSize(fontSizePx: number): TextStyle {
  const fontSize = convertToPoints(fontSizePx);
  return { fontSize, lineHeight: LINE_HEIGHT_FACTOR * fontSize };
}

/** The picture that is shared. It is laid out invisibly, at one screen pixel for each of the image's. */
export function CaptionedPicture({ image, title, subtitle, onDisplay }: CaptionedPictureProps): ReactNode {
  const viewRef = useRef<View>(null);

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
            variant="title"
            allowFontScaling={false}
            style={[styles.title, computeTextSize(CAPTION_SIZES_PX.title)]}
          >
            {title}
          </Text>
          <Text
            variant="caption"
            allowFontScaling={false}
            style={[styles.subtitle, computeTextSize(CAPTION_SIZES_PX.subtitle)]}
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
  title: { letterSpacing: 0, color: lightColors.onSurface },
  subtitle: { color: lightColors.onSurfaceMuted },
});
