import type { ReactNode } from 'react';

import { Comparison } from '@/components/compare/Comparison';
import { MissingProject } from '@/components/projects/MissingProject';
import { DesignPlaceholder } from '@/components/summary/DesignPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCabinDesign } from '@/hooks/design/useCabinDesign';
import { useProject } from '@/hooks/projects/useProjects';
import type { ScreenProps } from '@/types/navigation';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactNode {
  const [firstId, secondId] = route.params.projectIds;
  const firstProject = useProject(firstId);
  const secondProject = useProject(secondId);
  const firstDesign = useCabinDesign(firstProject);
  const secondDesign = useCabinDesign(secondProject);

  if (!firstProject || !secondProject) {
    return <MissingProject />;
  }
  return (
    <Screen>
      <ScreenHeader title="Compare" />
      {firstDesign && secondDesign ? (
        <Comparison projects={[firstProject, secondProject]} designs={[firstDesign, secondDesign]} />
      ) : (
        <DesignPlaceholder />
      )}
    </Screen>
  );
}
