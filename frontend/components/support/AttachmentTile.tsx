import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RemoveButton } from '@/components/ui/RemoveButton';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/config/theme';
import type { Attachment } from '@/hooks/tickets/useAttachments';
import { useDraftImageUri } from '@/hooks/tickets/useTicketDraft';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

// Leaves room for the remove and retry targets in opposite corners.
export const ATTACHMENT_TILE_SIZE_POINTS = 2 * sizes.touchTarget;

interface AttachmentTileProps {
  attachment: Attachment;
  /** Completes the controls' labels, for example "image 2". */
  name: string;
  isRemovable: boolean;
  onRemove: () => void;
  onRetry: () => void;
}

export function AttachmentTile({
  attachment,
  name,
  isRemovable,
  onRemove,
  onRetry,
}: AttachmentTileProps): ReactNode {
  const styles = useStyles();
  const { id, fileId, progress, errorMessage } = attachment;
  const uri = useDraftImageUri(id);
  const isUploaded = fileId !== null;
  const hasFailed = errorMessage !== undefined;

  return (
    <View style={styles.tile}>
      <Image
        source={uri}
        accessibilityLabel=""
        cachePolicy="none"
        style={[StyleSheet.absoluteFill, !isUploaded && styles.pendingImage]}
      />
      {!isUploaded && !hasFailed && (
        <View style={styles.progress}>
          <ProgressBar label={`Uploading ${name}`} fraction={progress} />
        </View>
      )}
      {hasFailed && (
        <Touchable aria-label={`Upload ${name} again`} onPress={onRetry} style={styles.retryTarget}>
          <View style={styles.retryBadge}>
            <Icon name="refresh" size={20} color="onPrimary" />
          </View>
        </Touchable>
      )}
      {isRemovable && <RemoveButton label={`Remove ${name}`} onPress={onRemove} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: ATTACHMENT_TILE_SIZE_POINTS,
    height: ATTACHMENT_TILE_SIZE_POINTS,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.sceneBackground,
  },
  pendingImage: { opacity: 0.5 },
  progress: { margin: spacing.md, borderWidth: 1, borderColor: colors.onOverlay, borderRadius: radii.full },
  retryTarget: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: 6,
  },
  retryBadge: { padding: 6, borderRadius: radii.full, backgroundColor: colors.error },
}));
