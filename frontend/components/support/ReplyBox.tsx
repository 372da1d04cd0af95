import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { FieldError } from '@/components/ui/FieldError';
import { Footer } from '@/components/ui/Footer';
import { useDiscardGuard } from '@/components/ui/modals/useDiscardGuard';
import type { TicketRole } from '@/domain/tickets/tickets';
import { useIsOffline } from '@/hooks/network/useIsOffline';
import { useReplyDraft } from '@/hooks/tickets/useReplyDraft';
import { describeError } from '@/services/errors';
import type { TicketDetail } from '@/types/api';

import { AttachmentTiles } from './AttachmentTiles';
import { ReplyInput } from './ReplyInput';

export function ReplyBox({
  ticket,
  viewerRole,
}: {
  ticket: TicketDetail;
  viewerRole: TicketRole;
}): ReactNode {
  const navigation = useNavigation();
  const draft = useReplyDraft(ticket.id);
  const { discardDialog } = useDiscardGuard(!draft.isEmpty);
  const { attachmentDraft, sendError } = draft;
  // The thread's own banner already says that the phone is offline.
  const isOffline = useIsOffline();
  const isClosed = ticket.status === 'Closed';

  function openNewTicket(): void {
    navigation.navigate('NewTicket', { projectId: ticket.project?.id, description: draft.text });
    draft.changeText('');
  }

  function renderNotice(): ReactNode {
    if (isClosed) {
      return (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message="This ticket is closed."
          action={viewerRole === 'requester' ? { label: 'New ticket', onPress: openNewTicket } : undefined}
        />
      );
    }
    if (sendError) {
      return (
        <Banner
          tone="error"
          icon="alert-circle"
          title="Not sent."
          message={isOffline ? 'Your reply is kept here.' : describeError(sendError)}
          action={draft.isValid ? { label: 'Retry', onPress: draft.sendReply } : undefined}
        />
      );
    }
    return <FieldError message={draft.lengthErrorMessage ?? attachmentDraft.uploadErrorMessage} />;
  }

  return (
    <Footer>
      {renderNotice()}
      {attachmentDraft.attachments.length > 0 && (
        <AttachmentTiles draft={attachmentDraft} isSending={draft.isSending} />
      )}
      <ReplyInput draft={draft} isDisabled={isClosed} />
      {discardDialog}
    </Footer>
  );
}
