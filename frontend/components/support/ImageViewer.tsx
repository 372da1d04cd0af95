import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StoredImage } from '@/components/media/StoredImage';
import { ZoomableView } from '@/components/media/ZoomableView';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ModalLayer, type ModalProps } from '@/components/ui/modals/ModalLayer';
import { OverlayButton } from '@/components/ui/OverlayButton';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/config/theme';
import { useStoredImage } from '@/hooks/images/useStoredImage';

interface ImageViewerProps extends ModalProps {
  fileIds: string[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Shows the images of one message full screen. */
export function ImageViewer({ fileIds, index, onIndexChange, ...modalProps }: ImageViewerProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const fileId = fileIds[index] ?? null;
  const { isLoading, isError, retry } = useStoredImage(fileId);
  const positionLabel = `${index + 1} of ${fileIds.length}`;

  return (
    <ModalLayer
      {...modalProps}
      label="Attached images"
      style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}
    >
      <StatusBar style="light" />
      <ZoomableView key={fileId}>
        <StoredImage
          fileId={fileId}
          contentFit="contain"
          accessibilityLabel={`Image ${positionLabel}`}
          style={layoutStyles.fill}
        />
      </ZoomableView>
      <View style={styles.bar}>
        <OverlayButton label="Close image" icon="close" isIconOnly onPress={modalProps.onClose} />
      </View>
      {isLoading && <Spinner label="Loading the image" color="onOverlay" />}
      {isError && (
        <View style={styles.error}>
          <Text color="onOverlay" align="center">
            {"We couldn't load this image. Check your connection and try again."}
          </Text>
          <OverlayButton label="Retry" icon="refresh" onPress={retry} />
        </View>
      )}
      <View style={styles.bar}>
        {fileIds.length > 1 && (
          <>
            <OverlayButton
              label="Previous image"
              icon="chevron-back"
              isIconOnly
              isDisabled={index === 0}
              onPress={() => onIndexChange(index - 1)}
            />
            <Text variant="label" color="onOverlay">
              {positionLabel}
            </Text>
            <OverlayButton
              label="Next image"
              icon="chevron-forward"
              isIconOnly
              isDisabled={index === fileIds.length - 1}
              onPress={() => onIndexChange(index + 1)}
            />
          </>
        )}
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  viewer: { justifyContent: 'space-between', backgroundColor: 'black' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  error: { alignItems: 'center', gap: spacing.lg, padding: spacing.xl },
});
