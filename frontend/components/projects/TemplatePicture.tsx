import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { DEFAULT_DESIGN_VALUES } from '@/domain/projects/projectRules';
import { useCabinDesign } from '@/hooks/design/useCabinDesign';
import { useSnapshot } from '@/hooks/scene/useSnapshot';
import type { ProjectTemplate } from '@/types/api';

const SNAPSHOT_VIEW = { preset: 'corner', width: 270, height: 348 } as const;

/** The template's stored picture or, if its options have changed since, a new one. */
export function TemplatePicture({ template }: { template: ProjectTemplate }): ReactNode {
  const design = useCabinDesign(
    template.isThumbnailStale ? { ...DEFAULT_DESIGN_VALUES, ...template.design } : undefined,
  );
  const { snapshot } = useSnapshot(design, SNAPSHOT_VIEW);

  return snapshot ? (
    <Image
      source={{ uri: snapshot.uri }}
      accessibilityLabel=""
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <StoredImage fileId={template.thumbnailFileId} style={StyleSheet.absoluteFill} />
  );
}
