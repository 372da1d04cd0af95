import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UploadProgress } from '@/components/media/UploadProgress';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Footer } from '@/components/ui/Footer';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { radii, spacing } from '@/config/theme';
import { describeImage } from '@/domain/images/imageMessages';
import type { ImageUpload } from '@/hooks/images/useImageUpload';
import { useIsOffline } from '@/hooks/network/useIsOffline';
import { describeError } from '@/services/errors';
import type { PreparedImage } from '@/types/images';

interface PrintFooterProps {
  /** Absent when the project's current print is reframed, which needs no upload. */
  newImage?: PreparedImage;
  upload: ImageUpload;
  onUse: () => void;
  onCancel: () => void;
}

function UploadStatus({ upload }: { upload: ImageUpload }): ReactNode {
  const isOffline = useIsOffline();

  if (upload.isUploading) {
    return <UploadProgress label="Uploading print" fraction={upload.progress} />;
  }
  if (upload.error) {
    return <FieldError message={`Your print wasn't uploaded. ${describeError(upload.error)}`} />;
  }
  if (isOffline) {
    return <NoConnectionBanner message="Uploads need a connection." />;
  }
  return <Text variant="label">Ready to upload</Text>;
}

export function PrintFooter({ newImage, upload, onUse, onCancel }: PrintFooterProps): ReactNode {
  // With large text, the description would leave no room for both the print and its controls.
  const hasImageDescription = !useIsLargeText();

  return (
    <View style={styles.sheet}>
      <Footer hasDivider={false}>
        {newImage && (
          <View style={styles.status}>
            <View style={styles.uploadStatus}>
              <UploadStatus upload={upload} />
            </View>
            {hasImageDescription && (
              <Text variant="caption" color="onSurfaceMuted">
                {describeImage(newImage)}
              </Text>
            )}
          </View>
        )}
        <View style={styles.buttons}>
          <Button label="Cancel" variant="outlined" onPress={onCancel} />
          <Button
            label={upload.error ? 'Retry' : 'Use'}
            isDisabled={upload.isUploading}
            onPress={onUse}
            style={layoutStyles.fill}
          />
        </View>
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { overflow: 'hidden', borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  status: { gap: spacing.sm, padding: spacing.xs },
  // The height of the progress bar with its label, so that the print does not move when the upload starts.
  uploadStatus: { minHeight: 36, justifyContent: 'flex-end' },
  buttons: { flexDirection: 'row', gap: spacing.md },
});
