import { isSameDay } from 'date-fns/isSameDay';
import findLast from 'lodash/findLast';
import upperFirst from 'lodash/upperFirst';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { type NativeScrollEvent, ScrollView, StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/config/theme';
import { useAccount } from '@/contexts/AccountContext';
import { getRequesterName } from '@/domain/tickets/tickets';
import { useToday } from '@/hooks/ui/useToday';
import type { TicketDetail, TicketMessage } from '@/types/api';
import { formatRecentDay } from '@/utils/dates';

import { MessageBubble } from './MessageBubble';
import { OlderMessagesButton } from './OlderMessagesButton';
import { SentRevisionCard } from './SentRevisionCard';

// A reader further than this from the end is left in position when a message arrives.
const AUTO_SCROLL_DISTANCE_POINTS = 120;

interface MessageThreadProps {
  ticket: TicketDetail;
  /** Scrolls with the messages, which leaves them room above the keyboard on a small phone. */
  header: ReactNode;
  onScroll: (offsetY: number) => void;
}

export function MessageThread({ ticket, header, onScroll }: MessageThreadProps): ReactNode {
  const today = useToday();
  const { user } = useAccount();
  const scrollViewRef = useRef<ScrollView>(null);
  const shouldAutoScroll = useRef(true);
  const previousOffsetY = useRef(0);
  const { messages, olderMessagesCursor } = ticket;
  const lastMessage = messages.at(-1);
  const lastRevisionMessage = findLast(messages, 'revision');

  useLayoutEffect(() => {
    if (lastMessage?.authorId === user.id) {
      shouldAutoScroll.current = true;
    }
  }, [lastMessage?.authorId, lastMessage?.id, user.id]);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const distanceFromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceFromEnd < AUTO_SCROLL_DISTANCE_POINTS) {
      shouldAutoScroll.current = true;
    } else if (contentOffset.y < previousOffsetY.current) {
      // Only an upward scroll counts: the event of an automatic one can arrive after more messages have.
      shouldAutoScroll.current = false;
    }
    previousOffsetY.current = contentOffset.y;
    onScroll(contentOffset.y);
  }

  function handleResize(): void {
    if (shouldAutoScroll.current) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  function getAuthorName({ authorId, isStaff }: TicketMessage): string | null {
    if (authorId === user.id) {
      return null;
    }
    return isStaff ? 'Support' : getRequesterName(ticket.requester);
  }

  function findPreviousRevisionId(messageIndex: number): string | undefined {
    return findLast(messages.slice(0, messageIndex), 'revision')?.revision?.id;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      scrollEventThrottle={16}
      onLayout={handleResize}
      onContentSizeChange={handleResize}
      keyboardShouldPersistTaps="handled"
      // Earlier messages load above the reader's position. The first child is not a message.
      maintainVisibleContentPosition={{ minIndexForVisible: 1 }}
      style={layoutStyles.fill}
      contentContainerStyle={layoutStyles.scrollContent}
    >
      <View style={styles.group}>
        {header}
        {olderMessagesCursor !== null && (
          <OlderMessagesButton ticketId={ticket.id} cursor={olderMessagesCursor} />
        )}
      </View>
      {messages.map((message, index) => {
        const previousMessage = messages[index - 1];
        const isFirstOfDay = !previousMessage || !isSameDay(previousMessage.createdAt, message.createdAt);
        return (
          <View key={message.id} style={styles.group}>
            {isFirstOfDay && (
              <Text variant="caption" color="onSurfaceMuted" align="center">
                {upperFirst(formatRecentDay(message.createdAt, today))}
              </Text>
            )}
            {message.revision && (
              <SentRevisionCard
                revision={message.revision}
                changes={message.revisionChanges}
                previousRevisionId={findPreviousRevisionId(index)}
                isNewest={message === lastRevisionMessage}
              />
            )}
            <MessageBubble message={message} authorName={getAuthorName(message)} />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
