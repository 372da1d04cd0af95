import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { CurrentPrintEditor } from '@/components/print/CurrentPrintEditor';
import { PrintEditor } from '@/components/print/PrintEditor';
import { MissingProject } from '@/components/projects/MissingProject';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useProject } from '@/hooks/projects/useProjects';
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
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        <StateMessage
          icon="image-outline"
          tone="neutral"
          title="No print to frame"
          message="The ceiling of this project was changed on another device."
          action={{ label: 'Back to the design', onPress: () => navigation.goBack() }}
        />
      </ScrollView>
    </Screen>
  );
}
