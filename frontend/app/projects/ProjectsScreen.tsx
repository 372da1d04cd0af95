import { type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { EmptyProjects } from '@/components/projects/EmptyProjects';
import { NewProjectCard } from '@/components/projects/NewProjectCard';
import { NewProjectSheet } from '@/components/projects/NewProjectSheet';
import { ProjectList } from '@/components/projects/ProjectList';
import { ProjectRowSkeleton } from '@/components/projects/ProjectRow';
import { ErrorState } from '@/components/ui/ErrorState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { TabHeader } from '@/components/ui/TabHeader';
import { radii, spacing } from '@/config/theme';
import { useProjects } from '@/hooks/projects/useProjects';

export function ProjectsScreen(): ReactNode {
  const { projects, error, isRefreshing, refresh } = useProjects();
  const [isCreating, setIsCreating] = useState(false);
  const openNewProject = (): void => setIsCreating(true);
  const refreshControl = <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />;

  function renderContent(): ReactNode {
    if (projects && projects.length > 0) {
      return <ProjectList projects={projects} refreshControl={refreshControl} onCreate={openNewProject} />;
    }
    if (!projects && !error) {
      return (
        <View accessible role="progressbar" aria-label="Loading projects" style={styles.skeleton}>
          <Skeleton style={styles.searchSkeleton} />
          <Skeleton style={styles.newProjectSkeleton} />
          <ProjectRowSkeleton />
          <ProjectRowSkeleton />
          <ProjectRowSkeleton />
        </View>
      );
    }
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={layoutStyles.scrollContent}>
        {projects ? (
          <EmptyProjects onCreate={openNewProject} />
        ) : (
          <>
            <NewProjectCard onPress={openNewProject} />
            <ErrorState title="We couldn't load your projects" error={error} onRetry={refresh} />
          </>
        )}
      </ScrollView>
    );
  }

  return (
    <Screen>
      <TabHeader title="My Projects" />
      <View style={[layoutStyles.column, layoutStyles.fill]}>
        <StaleDataBanner
          offlineMessage="Changes will sync later."
          failureMessage="We couldn't refresh your projects."
          hasRefreshFailed={projects !== undefined && error !== null}
          onRetry={refresh}
          style={styles.banner}
        />
        {renderContent()}
      </View>
      <NewProjectSheet isVisible={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  searchSkeleton: { height: 46, marginBottom: spacing.md, borderRadius: radii.control },
  newProjectSkeleton: { height: 76, marginBottom: spacing.md, borderRadius: radii.card },
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg },
});
