import type { ReactNode } from 'react';

import { MissingProject } from '@/components/projects/MissingProject';
import { Wizard } from '@/components/wizard/Wizard';
import { WALL_SIDES } from '@/domain/design/walls';
import { findStep, WIZARD_STEPS } from '@/domain/design/wizardSteps';
import { useEditableProject } from '@/hooks/projects/useProjects';
import type { ScreenProps } from '@/types/navigation';

export function WizardScreen({ route }: ScreenProps<'Wizard'>): ReactNode {
  const project = useEditableProject(route.params.projectId);
  if (!project) {
    return <MissingProject />;
  }
  const initialStep = findStep(route.params.step ?? project.currentStep) ?? WIZARD_STEPS[0];
  return (
    <Wizard
      key={project.id}
      project={project}
      initialStep={initialStep}
      initialWalls={route.params.walls ?? WALL_SIDES}
      isSingleStep={route.params.isSingleStep ?? false}
    />
  );
}
