import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { FieldError } from '@/components/ui/FieldError';
import { Footer } from '@/components/ui/Footer';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/config/theme';
import type { TicketRole } from '@/domain/tickets/tickets';
import { useIsOffline } from '@/hooks/network/useIsOffline';
import { useReplyDraft } from '@/hooks/tickets/useReplyDraft';
import { describeError } from '@/services/errors';
import type { TicketDetail } from '@/types/api';

import { AttachmentTiles } from './AttachmentTiles';
import { ReplyInput } from './ReplyInput';
import { TicketConnectionBanner } from './TicketConnectionBanner';

interface ReplyBoxProps {
  ticket: TicketDetail;
  viewerRole: TicketRole;
  hasRefreshFailed: boolean;
  onRefresh: () => void;
}

export function ReplyBox({ ticket, viewerRole, hasRefreshFailed, onRefresh }: ReplyBoxProps): ReactNode {
  const navigation = useNavigation();
  const draft = useReplyDraft(ticket);
  const { attachmentDraft, sendError } = draft;
  const isOffline = useIsOffline();
  const isClosed = ticket.status === 'Closed';
  const openNewTicket = (): void => navigation.navigate('NewTicket', { draftName: draft.moveToNewTicket() });

  function renderNotice(): ReactNode {
    if (isClosed) {
      return (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message="This ticket is closed."
          action={viewerRole === 'requester' ? { label: 'New ticket', onPress: openNewTicket } : undefined}
          style={styles.notice}
        />
      );
    }
    if (sendError) {
      return (
        <Banner
          tone="error"
          icon="alert-circle"
          title="Not sent."
          message={isOffline ? "You're offline." : describeError(sendError)}
          action={draft.isValid ? { label: 'Retry', onPress: draft.sendReply } : undefined}
          style={styles.notice}
        />
      );
    }
    return null;
  }

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.noticeArea}
        contentContainerStyle={layoutStyles.column}
      >
        {(isClosed || !sendError) && (
          <TicketConnectionBanner
            hasRefreshFailed={hasRefreshFailed}
            onRetry={onRefresh}
            style={styles.notice}
          />
        )}
        {renderNotice()}
      </ScrollView>
      <Footer>
        {!sendError && (
          <FieldError message={draft.lengthErrorMessage ?? attachmentDraft.uploadErrorMessage} />
        )}
        {attachmentDraft.attachments.length > 0 && (
          <AttachmentTiles draft={attachmentDraft} isSending={draft.isSending} />
        )}
        <ReplyInput draft={draft} isDisabled={isClosed} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  // With large text on a small phone, the notice shrinks and scrolls instead of displacing the header.
  noticeArea: { flexGrow: 0, flexShrink: 1 },
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
