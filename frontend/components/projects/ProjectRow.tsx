import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProjectThumbnail } from '@/components/cabin/ProjectThumbnail';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { radii, spacing } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { formatFloorSize } from '@/domain/cabin/cabinSize';
import { useProjectNavigation } from '@/hooks/projects/useProjectNavigation';
import { useSyncStatus } from '@/hooks/projects/useSyncStatus';
import { useToday } from '@/hooks/ui/useToday';
import type { Project } from '@/types/api';
import { formatDate, formatRecentTime } from '@/utils/dates';

import { ProjectStatusBadge } from './ProjectStatusBadge';
import { SyncStatusLabel } from './SyncStatusLabel';

interface ProjectRowProps {
  project: Project;
  isExporting: boolean;
  onOpenMenu: (project: Project) => void;
}

function UnsavedLabel({ projectId }: { projectId: string }): ReactNode {
  const syncStatus = useSyncStatus(projectId);
  return syncStatus !== 'saved' && <SyncStatusLabel status={syncStatus} />;
}

function ProjectOverview({ project }: { project: Project }): ReactNode {
  const today = useToday();
  const { units } = usePreferences();
  const isLargeText = useIsLargeText();

  const thumbnail = <ProjectThumbnail project={project} style={styles.thumbnail} />;
  const job = compact([project.clientName, project.siteAddress]).join(' · ');
  const jobLine = job !== '' && (
    <Text variant="caption" color="onSurfaceVariant" numberOfLines={isLargeText ? 3 : 1}>
      {job}
    </Text>
  );
  const size = (
    <Text variant="caption" color="onSurfaceVariant">
      {formatFloorSize(project, units)}
    </Text>
  );
  const statuses = (
    <View style={styles.statuses}>
      <ProjectStatusBadge status={project.status} />
      <UnsavedLabel projectId={project.id} />
    </View>
  );
  const dates = (
    <View>
      <Text
        variant="caption"
        color="onSurfaceMuted"
      >{`Updated ${formatRecentTime(project.updatedAt, today)}`}</Text>
      <Text variant="caption" color="onSurfaceMuted">{`Created ${formatDate(project.createdAt)}`}</Text>
    </View>
  );

  if (isLargeText) {
    return (
      <View style={styles.stack}>
        <Text variant="subtitle" numberOfLines={4} style={styles.name}>
          {project.name}
        </Text>
        {jobLine}
        <View style={styles.thumbnailRow}>
          {thumbnail}
          <View style={styles.stack}>
            {size}
            {statuses}
          </View>
        </View>
        {dates}
      </View>
    );
  }
  return (
    <>
      {thumbnail}
      <View style={styles.details}>
        <View>
          <Text variant="subtitle" numberOfLines={2} style={styles.name}>
            {project.name}
          </Text>
          {jobLine}
          {size}
        </View>
        {statuses}
        {dates}
      </View>
    </>
  );
}

export function ProjectRow({ project, isExporting, onOpenMenu }: ProjectRowProps): ReactNode {
  const { openProject } = useProjectNavigation();

  return (
    <View>
      <Card onPress={() => openProject(project)} style={styles.card}>
        <ProjectOverview project={project} />
      </Card>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Actions for ${project.name}`}
        variant="muted"
        isLoading={isExporting}
        onPress={() => onOpenMenu(project)}
        style={styles.menuButton}
      />
    </View>
  );
}

export function ProjectRowSkeleton(): ReactNode {
  return (
    <Card style={styles.card}>
      <Skeleton style={styles.thumbnail} />
      <View style={styles.details}>
        <Skeleton style={{ width: '65%', height: 22 }} />
        <Skeleton style={{ width: '35%', height: 22 }} />
        <Skeleton style={{ width: '80%', height: 32 }} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 14, marginBottom: spacing.md, padding: spacing.md },
  stack: { flex: 1, justifyContent: 'center', gap: spacing.sm },
  thumbnailRow: { flexDirection: 'row', gap: spacing.md },
  thumbnail: { width: '31%', maxWidth: 104, minHeight: 124, maxHeight: 160, borderRadius: radii.control },
  details: { flex: 1, justifyContent: 'space-between', gap: 6 },
  name: { paddingRight: spacing.xxl + spacing.xs },
  statuses: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  menuButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
