import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/ui/IconButton';
import { ActionSheet, type SheetAction } from '@/components/ui/modals/ActionSheet';
import { ChoiceSheet } from '@/components/ui/modals/ChoiceSheet';
import { HeaderSubtitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccount } from '@/contexts/AccountContext';
import { AGENT_STATUS_CHOICES, getStatusLabel, type TicketStatus } from '@/domain/tickets/tickets';
import { useUpdateTicketStatus } from '@/hooks/tickets/useTicket';
import { useMarkTicketRead } from '@/hooks/tickets/useUnreadTickets';
import { useFooterInset } from '@/hooks/ui/useFooterInset';
import { describeError } from '@/services/errors';
import type { TicketDetail } from '@/types/api';
import { showToast } from '@/utils/showToast';

import { CloseTicketDialog } from './CloseTicketDialog';
import { MessageThread } from './MessageThread';
import { ReplyBox } from './ReplyBox';
import { TicketSummaryCard } from './TicketSummaryCard';

// Past this scroll offset the card's subject is cut off, so the header shows it.
const SUBJECT_HIDDEN_OFFSET_POINTS = 24;

type ModalName = 'menu' | 'status' | 'close';

interface TicketViewProps {
  ticket: TicketDetail;
  hasRefreshFailed: boolean;
  onRefresh: () => void;
}

export function TicketView({ ticket, hasRefreshFailed, onRefresh }: TicketViewProps): ReactNode {
  const { user } = useAccount();
  const footerInset = useFooterInset();
  const statusUpdate = useUpdateTicketStatus(ticket.id);
  const [requestedModal, setRequestedModal] = useState<ModalName | null>(null);
  const [isSubjectHidden, setIsSubjectHidden] = useState(false);
  const viewerRole = ticket.ownerId === user.id ? 'requester' : 'agent';
  const isClosed = ticket.status === 'Closed';
  // The other party can close the ticket while a modal is open.
  const visibleModal = isClosed ? null : requestedModal;
  const closeModal = (): void => setRequestedModal(null);

  useMarkTicketRead(ticket);

  function listActions(): SheetAction[] {
    if (isClosed) {
      return [];
    }
    const setStatus: SheetAction = {
      label: 'Set status',
      icon: 'flag-outline',
      onPress: () => setRequestedModal('status'),
    };
    const closeTicket: SheetAction = {
      label: 'Close ticket',
      icon: 'lock-closed-outline',
      isDestructive: true,
      onPress: () => setRequestedModal('close'),
    };
    return user.isStaff ? [setStatus, closeTicket] : [closeTicket];
  }

  function updateStatus(status: TicketStatus): void {
    statusUpdate.mutate(status, { onError: (error) => showToast(describeError(error), 'error') });
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-footerInset} style={styles.container}>
      <ScreenHeader
        title={isSubjectHidden ? ticket.subject : 'Ticket'}
        subtitle={
          isSubjectHidden && <HeaderSubtitle>{getStatusLabel(ticket.status, viewerRole)}</HeaderSubtitle>
        }
        action={
          !isClosed && (
            <IconButton
              icon="ellipsis-horizontal"
              label="Ticket actions"
              onPress={() => setRequestedModal('menu')}
            />
          )
        }
      />
      <MessageThread
        ticket={ticket}
        header={
          <TicketSummaryCard
            ticket={ticket}
            viewerRole={viewerRole}
            actions={listActions()}
            isUpdatingStatus={statusUpdate.isPending}
          />
        }
        onScroll={(offsetY) => setIsSubjectHidden(offsetY > SUBJECT_HIDDEN_OFFSET_POINTS)}
      />
      <ReplyBox
        ticket={ticket}
        viewerRole={viewerRole}
        hasRefreshFailed={hasRefreshFailed}
        onRefresh={onRefresh}
      />
      <ActionSheet
        title={ticket.subject}
        actions={listActions()}
        isVisible={visibleModal === 'menu'}
        onClose={closeModal}
      />
      <ChoiceSheet
        label="Set status"
        choices={AGENT_STATUS_CHOICES}
        value={ticket.status}
        onChange={updateStatus}
        isVisible={visibleModal === 'status'}
        onClose={closeModal}
      />
      <CloseTicketDialog ticketId={ticket.id} isVisible={visibleModal === 'close'} onClose={closeModal} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  // If the keyboard leaves too little room, the header overflows at the top and the reply box stays visible.
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});
