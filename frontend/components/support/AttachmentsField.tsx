import { type ReactNode, useState } from 'react';

import { ImagePickerSheet } from '@/components/media/ImagePickerSheet';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/config/theme';
import { MAX_ATTACHMENT_COUNT } from '@/domain/tickets/tickets';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import { ATTACHMENT_TILE_SIZE_POINTS } from './AttachmentTile';
import { AttachmentTiles, type AttachmentTilesProps } from './AttachmentTiles';

export function AttachmentsField({ draft, isSending }: AttachmentTilesProps): ReactNode {
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Field
      label="Images"
      annotation={`Optional, up to ${MAX_ATTACHMENT_COUNT}`}
      error={draft.uploadErrorMessage}
    >
      <AttachmentTiles draft={draft} isSending={isSending}>
        {!draft.isFull && (
          <Touchable
            aria-label="Add image"
            disabled={isSending}
            onPress={() => setIsPicking(true)}
            style={styles.addButton}
          >
            <Icon name="image-outline" size={24} color="primary" />
            <Text variant="captionStrong" color="primary">
              Add
            </Text>
          </Touchable>
        )}
      </AttachmentTiles>
      <ImagePickerSheet
        isVisible={isPicking}
        purpose="ticketAttachment"
        onClose={() => setIsPicking(false)}
        onPicked={draft.addAttachment}
      />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  addButton: {
    width: ATTACHMENT_TILE_SIZE_POINTS,
    minHeight: ATTACHMENT_TILE_SIZE_POINTS,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
