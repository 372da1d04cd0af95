import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useStoredImage } from '@/hooks/images/useStoredImage';

interface StoredImageProps {
  fileId: string | null;
  style?: StyleProp<ViewStyle>;
  contentFit?: ImageContentFit;
  /** Fills the frame while the image loads or if it is unavailable. */
  placeholderColor?: string;
  /** Omit for a decorative image. */
  accessibilityLabel?: string;
}

/**
 * Displays a server file through the account's file cache. expo-image's own requests would bypass the token
 * refresh, and its disk cache is shared between accounts.
 */
export function StoredImage({
  fileId,
  style,
  contentFit = 'cover',
  placeholderColor,
  accessibilityLabel,
}: StoredImageProps): ReactElement {
  const { image } = useStoredImage(fileId);
  const hasLabel = accessibilityLabel !== undefined;

  return (
    <View
      accessible={hasLabel}
      role={hasLabel ? 'img' : undefined}
      aria-label={accessibilityLabel}
      style={[
        styles.frame,
        (!image || contentFit === 'cover') && { backgroundColor: placeholderColor },
        style,
      ]}
    >
      {image && (
        <Image
          source={{ uri: image.uri }}
          recyclingKey={fileId}
          cachePolicy="memory"
          contentFit={contentFit}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
