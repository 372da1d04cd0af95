import { type ReactNode, useState } from 'react';

import { MissingProject } from '@/components/projects/MissingProject';
import { ProjectMenu } from '@/components/projects/ProjectMenu';
import { DesignPlaceholder } from '@/components/summary/DesignPlaceholder';
import { SummaryContent } from '@/components/summary/SummaryContent';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCabinDesign } from '@/hooks/design/useCabinDesign';
import { usePdfExport } from '@/hooks/documents/usePdfExport';
import { useProject } from '@/hooks/projects/useProjects';
import type { ScreenProps } from '@/types/navigation';

export function SummaryScreen({ route }: ScreenProps<'Summary'>): ReactNode {
  const project = useProject(route.params.projectId);
  const design = useCabinDesign(project);
  const { exportPdf, exportingProjectId } = usePdfExport();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  if (!project) {
    return <MissingProject />;
  }
  return (
    <Screen>
      <ScreenHeader
        title="Summary"
        action={
          <IconButton
            icon="ellipsis-horizontal"
            label="Project actions"
            onPress={() => setIsMenuVisible(true)}
          />
        }
      />
      {design ? <SummaryContent project={project} design={design} /> : <DesignPlaceholder />}
      <Footer>
        <Button
          label="Export PDF"
          icon="share-outline"
          isLoading={exportingProjectId !== null}
          isDisabled={!design}
          onPress={() => exportPdf(project)}
        />
      </Footer>
      <ProjectMenu project={project} isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
    </Screen>
  );
}
