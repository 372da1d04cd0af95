import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/modals/Dialog';
import type { ModalProps } from '@/components/ui/modals/ModalLayer';
import { useRevisionHistory } from '@/hooks/revisions/useRevisions';
import type { Project } from '@/types/api';

interface DeleteProjectDialogProps extends ModalProps {
  project: Project;
  onConfirm: () => void;
}

export function DeleteProjectDialog({ project, ...dialogProps }: DeleteProjectDialogProps): ReactNode {
  const { items, unfetchedCount, openTicketId } = useRevisionHistory(project, {
    isEnabled: dialogProps.isVisible,
  }).history;
  const revisions = items.length + unfetchedCount > 0 ? ', its revisions' : '';

  return (
    <Dialog
      {...dialogProps}
      title="Delete this project?"
      message={`“${project.name}”${revisions} and any prints uploaded to it will be deleted. This can't be undone.`}
      confirmLabel="Delete project"
      isDestructive
    >
      {(openTicketId !== null || unfetchedCount > 0) && (
        <Banner
          tone="warning"
          icon="chatbubbles-outline"
          title={openTicketId ? 'It has an open quote request.' : 'It may have an open quote request.'}
          message="Staff will lose the design that you sent them."
        />
      )}
    </Dialog>
  );
}
