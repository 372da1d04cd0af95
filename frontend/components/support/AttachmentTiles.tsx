import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';
import type { AttachmentDraft } from '@/hooks/tickets/useAttachments';

import { AttachmentTile } from './AttachmentTile';

export interface AttachmentTilesProps {
  draft: AttachmentDraft;
  isSending: boolean;
}

/** The images of an unsent ticket or reply, followed in the same row by `children`. */
export function AttachmentTiles({
  draft,
  isSending,
  children,
}: PropsWithChildren<AttachmentTilesProps>): ReactNode {
  return (
    <View style={styles.row}>
      {draft.attachments.map((attachment, index) => (
        <AttachmentTile
          key={attachment.id}
          attachment={attachment}
          name={`image ${index + 1}`}
          isRemovable={!isSending}
          onRemove={() => draft.removeAttachment(attachment)}
          onRetry={() => draft.retryUpload(attachment)}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
