import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useCabinDesign } from '@/hooks/design/useCabinDesign';
import { useStoredImage } from '@/hooks/images/useStoredImage';
import { useThumbnailSync } from '@/hooks/projects/useThumbnailSync';
import { useSnapshot } from '@/hooks/scene/useSnapshot';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { Project } from '@/types/api';
import type { Snapshot, SnapshotView } from '@/types/graphics';

import { SwatchGrid } from './SwatchGrid';

const THUMBNAIL_VIEW: SnapshotView = { preset: 'corner', width: 300, height: 360 };

interface ProjectThumbnailProps {
  project: Project;
  style?: StyleProp<ViewStyle>;
}

/** A component of its own, so that each save in the wizard does not render the thumbnail beneath it. */
function ThumbnailSync({ project, snapshot }: { project: Project; snapshot: Snapshot }): null {
  useThumbnailSync(project, snapshot);
  return null;
}

/** Shows the stored thumbnail. A design change clears it, and the phone then renders a new one, offline too. */
export function ProjectThumbnail({ project, style }: ProjectThumbnailProps): ReactNode {
  const styles = useStyles();
  const design = useCabinDesign(project);
  const stored = useStoredImage(project.thumbnailFileId);
  const { snapshot, isError } = useSnapshot(design, THUMBNAIL_VIEW, {
    isEnabled: project.thumbnailFileId === null || stored.isError,
    isDebounced: true,
  });
  const image = stored.image ?? snapshot;

  return (
    <View aria-hidden testID="project-thumbnail" style={[styles.frame, style]}>
      {snapshot && <ThumbnailSync project={project} snapshot={snapshot} />}
      {image && (
        <Image
          source={{ uri: image.uri }}
          recyclingKey={project.id}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!image && isError && design && <SwatchGrid design={design} />}
      {!image && !isError && (
        <View style={styles.placeholder}>
          <Icon name="cube-outline" size={28} color="onOverlay" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.sceneBackground },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', opacity: 0.35 },
}));
