import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { Project } from '@/types/api';

export function ProjectStatusBadge({ status }: Pick<Project, 'status'>): ReactNode {
  return status === 'Complete' ? (
    <Badge label="Complete" tone="success" icon="checkmark-circle" />
  ) : (
    <Badge label="Draft" tone="warning" />
  );
}
