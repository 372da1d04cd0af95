import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CabinSnapshot } from '@/components/cabin/CabinSnapshot';
import { ProjectStatusBadge } from '@/components/projects/ProjectStatusBadge';
import { OverlayButton } from '@/components/ui/OverlayButton';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/config/theme';
import { formatCabinSize } from '@/domain/cabin/cabinSize';
import { useSnapshotShare } from '@/hooks/documents/useSnapshotShare';
import type { Project } from '@/types/api';
import type { CabinDesign, LengthUnits } from '@/types/design';

interface SummaryHeroProps {
  project: Project;
  design: CabinDesign;
  units: LengthUnits;
}

export function SummaryHero({ project, design, units }: SummaryHeroProps): ReactNode {
  const navigation = useNavigation();
  const { shareSnapshot, isSharingSnapshot } = useSnapshotShare();

  return (
    <>
      <CabinSnapshot design={design} preset="corner" style={styles.snapshot}>
        <OverlayButton
          label="Share image"
          icon={isSharingSnapshot ? undefined : 'share-outline'}
          trailing={isSharingSnapshot && <Spinner color="onOverlay" />}
          isIconOnly
          onPress={() => shareSnapshot(project, design)}
          style={styles.shareButton}
        />
        <OverlayButton
          label="View in 3D"
          icon="cube-outline"
          onPress={() => navigation.navigate('Visualizer', { projectId: project.id })}
          style={styles.viewButton}
        />
      </CabinSnapshot>
      <View style={styles.titles}>
        <Text role="heading" aria-level={2} variant="title">
          {project.name}
        </Text>
        <View style={styles.statusRow}>
          <Text variant="caption" color="onSurfaceMuted">
            {formatCabinSize(design.size, units)}
          </Text>
          <ProjectStatusBadge status={project.status} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  snapshot: { aspectRatio: 3 / 2, borderRadius: radii.card },
  shareButton: { position: 'absolute', left: spacing.md, bottom: spacing.md },
  viewButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  titles: { paddingHorizontal: spacing.xs },
});
