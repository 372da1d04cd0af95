import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EditorPlaceholder } from '@/components/staff/forms/EditorPlaceholder';
import { TemplateEditor } from '@/components/staff/forms/TemplateEditor';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useProjectNavigation } from '@/hooks/projects/useProjectNavigation';
import { useProjects } from '@/hooks/projects/useProjects';
import type { ScreenProps } from '@/types/navigation';

const TITLE = 'New template';

export function NewTemplateScreen({ route }: ScreenProps<'NewTemplate'>): ReactNode {
  const { showProjectList } = useProjectNavigation();
  const { catalog, ...catalogState } = useCatalog();
  const { projects, ...projectsState } = useProjects();

  if (!catalog || !projects) {
    const { error, refresh } = catalog ? projectsState : catalogState;
    return <EditorPlaceholder title={TITLE} error={error} onRetry={refresh} />;
  }
  const initialProject = projects.find(({ id }) => id === route.params.projectId) ?? projects[0];

  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      {initialProject ? (
        <TemplateEditor catalog={catalog} projects={projects} initialProject={initialProject} />
      ) : (
        <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
          <StateMessage
            icon="color-wand-outline"
            title="Design a cabin first"
            message="A template is a copy of one of your own projects."
            action={{ label: 'Go to My Projects', onPress: showProjectList }}
          />
        </ScrollView>
      )}
    </Screen>
  );
}
