import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/contexts/AccountContext';
import type { TicketRole } from '@/domain/tickets/tickets';
import { useProjectNavigation } from '@/hooks/projects/useProjectNavigation';
import { invalidateTickets } from '@/queries/ticketQueries';
import type { TicketDetail } from '@/types/api';

import { LinkedProjectSheet } from './LinkedProjectSheet';
import { LinkedProjectThumbnail } from './LinkedProjectThumbnail';

interface LinkedProjectRowProps {
  ticket: TicketDetail;
  viewerRole: TicketRole;
}

export function LinkedProjectRow({ ticket, viewerRole }: LinkedProjectRowProps): ReactNode {
  const { project } = ticket;
  const { queryClient } = useAccount();
  const { openProject } = useProjectNavigation();
  const [isDesignVisible, setIsDesignVisible] = useState(false);
  const thumbnail = <LinkedProjectThumbnail fileId={project?.thumbnailFileId} />;

  function showDesign(): void {
    // An edit of the project sends no ticket event.
    invalidateTickets(queryClient, ticket.id);
    setIsDesignVisible(true);
  }

  if (ticket.isProjectDeleted) {
    return <ListRow leading={thumbnail} title="Project deleted" />;
  }
  if (!project) {
    return (
      <ListRow
        leading={thumbnail}
        title="Project no longer shared"
        subtitle="Access ended when the ticket closed"
      />
    );
  }
  if (viewerRole === 'requester') {
    return (
      <ListRow leading={thumbnail} title={project.name} hasChevron onPress={() => openProject(project)} />
    );
  }
  return (
    <>
      <ListRow
        leading={thumbnail}
        title={project.name}
        subtitle="View design"
        hasChevron
        onPress={showDesign}
      />
      <LinkedProjectSheet
        ticketId={ticket.id}
        project={project}
        isVisible={isDesignVisible}
        onClose={() => setIsDesignVisible(false)}
      />
    </>
  );
}
