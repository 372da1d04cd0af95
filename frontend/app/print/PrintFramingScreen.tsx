import type { ReactNode } from 'react';

import { CurrentPrintEditor } from '@/components/print/CurrentPrintEditor';
import { PrintEditor } from '@/components/print/PrintEditor';
import { MissingProject } from '@/components/projects/MissingProject';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useProject } from '@/hooks/useProject';
import type { ScreenProps } from '@/types/navigation';

export function PrintFramingScreen({ navigation, route }: ScreenProps<'PrintFraming'>): ReactNode {
  const { projectId, image } = route.params;
  const project = useProject(projectId);

  if (!project) {
    return <MissingProject />;
  }
  if (image) {
    return <PrintEditor project={project} image={image} />;
  }
  if (project.ceilingUploadId) {
    return (
      <CurrentPrintEditor key={project.ceilingUploadId} project={project} fileId={project.ceilingUploadId} />
    );
  }
  return (
    <Screen>
      <StateMessage
        icon="image-outline"
        tone="neutral"
        title="No print to frame"
        message="The ceiling of this project was changed on another device."
        action={{ label: 'Back to the design', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
