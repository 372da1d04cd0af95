import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { TicketMessage } from '@/types/api';
import { formatTime } from '@/utils/dates';

import { MessageImages } from './MessageImages';

interface MessageBubbleProps {
  message: TicketMessage;
  /** Null for the viewer's own message. */
  authorName: string | null;
}

export function MessageBubble({ message, authorName }: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const isOwn = authorName === null;
  const time = formatTime(message.createdAt);

  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.receivedBubble]}>
        <Text selectable color={isOwn ? 'onPrimary' : 'onSurface'}>
          {message.body}
        </Text>
      </View>
      {message.attachmentFileIds.length > 0 && <MessageImages fileIds={message.attachmentFileIds} />}
      <Text variant="caption" color="onSurfaceMuted" style={styles.caption}>
        {`${authorName ?? 'You'} · ${time}`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: { alignItems: 'flex-start', gap: 6 },
  ownMessage: { alignItems: 'flex-end' },
  bubble: { maxWidth: '85%', paddingHorizontal: 14, paddingVertical: 9, borderRadius: 20 },
  ownBubble: { borderBottomRightRadius: 6, backgroundColor: colors.primary },
  receivedBubble: { borderBottomLeftRadius: 6, backgroundColor: colors.surface },
  caption: { paddingHorizontal: 6 },
}));
