import type { ReactNode } from 'react';

import { MaterialEditor } from '@/components/materials/MaterialEditor';
import { MissingProject } from '@/components/projects/MissingProject';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { WizardPlaceholder } from '@/components/wizard/WizardPlaceholder';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useEditableProject } from '@/hooks/projects/useProjects';
import type { ScreenProps } from '@/types/navigation';

export function OwnSampleScreen({ route }: ScreenProps<'OwnSample'>): ReactNode {
  const { projectId, surface, walls, photo } = route.params;
  const project = useEditableProject(projectId);
  const { catalog, error, refresh } = useCatalog();

  if (!project) {
    return <MissingProject />;
  }
  if (!catalog) {
    return (
      <Screen>
        <ScreenHeader title="Your sample" exit="close" />
        <WizardPlaceholder error={error} onRetry={refresh} />
      </Screen>
    );
  }
  return <MaterialEditor target={{ project, catalog, surface, walls }} initialPhoto={photo} />;
}
