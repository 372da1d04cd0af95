import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/modals/Sheet';
import { Text } from '@/components/ui/Text';
import { getTemplateChanges } from '@/domain/design/templateChanges';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useProjectActions } from '@/hooks/projects/useProjects';
import type { Project } from '@/types/api';

import { TemplatePicker } from './TemplatePicker';

interface ApplyTemplateSheetProps {
  project: Project;
  isVisible: boolean;
  onClose: () => void;
}

export function ApplyTemplateSheet({ project, isVisible, onClose }: ApplyTemplateSheetProps): ReactNode {
  const { editProject } = useProjectActions();
  const [templateId, setTemplateId] = useState<string>();
  const template = useCatalog().catalog?.templates.find(({ id }) => id === templateId);

  function applyTemplate(): void {
    if (template) {
      editProject(project.id, getTemplateChanges(template));
      onClose();
    }
  }

  return (
    <Sheet
      title="Apply a template"
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={() => setTemplateId(undefined)}
      footer={<Button label="Apply template" isDisabled={!template} onPress={applyTemplate} />}
    >
      <Text color="onSurfaceVariant">
        {`It replaces the finishes and fittings of “${project.name}”. The size, entrances, floor labels and notes stay.`}
      </Text>
      <TemplatePicker label="Template" selectedId={template?.id} onSelect={setTemplateId} />
    </Sheet>
  );
}
