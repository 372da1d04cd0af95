import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { TicketRole } from '@/domain/tickets/tickets';
import { useProjectNavigation } from '@/hooks/projects/useProjectNavigation';
import type { Project } from '@/types/api';

import { LinkedProjectSheet } from './LinkedProjectSheet';
import { LinkedProjectThumbnail } from './LinkedProjectThumbnail';

interface LinkedProjectRowProps {
  /** Null once the project has been deleted. */
  project: Project | null;
  viewerRole: TicketRole;
}

export function LinkedProjectRow({ project, viewerRole }: LinkedProjectRowProps): ReactNode {
  const { openProject } = useProjectNavigation();
  const [isDesignVisible, setIsDesignVisible] = useState(false);
  const thumbnail = <LinkedProjectThumbnail fileId={project?.thumbnailFileId} />;

  if (!project) {
    return <ListRow leading={thumbnail} title="Project deleted" />;
  }
  if (viewerRole === 'requester') {
    return <ListRow leading={thumbnail} title={project.name} onPress={() => openProject(project)} />;
  }
  return (
    <>
      <ListRow
        leading={thumbnail}
        title={project.name}
        subtitle="View design"
        hasChevron
        onPress={() => setIsDesignVisible(true)}
      />
      <LinkedProjectSheet
        project={project}
        isVisible={isDesignVisible}
        onClose={() => setIsDesignVisible(false)}
      />
    </>
  );
}
