import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';

import { Checklist, type ChecklistProps } from './Checklist';

export function AccessibilityCard(props: ChecklistProps): ReactNode {
  return (
    <Card>
      <Checklist title="Accessibility" {...props} />
    </Card>
  );
}
