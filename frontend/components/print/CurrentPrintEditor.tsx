import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii } from '@/config/theme';
import { useStoredImage } from '@/hooks/images/useStoredImage';
import type { Project } from '@/types/api';

import { PrintEditor } from './PrintEditor';

/** Loads the project's uploaded print for reframing. */
export function CurrentPrintEditor({ project, fileId }: { project: Project; fileId: string }): ReactNode {
  const { image, error, retry } = useStoredImage(fileId);

  if (image) {
    return (
      <PrintEditor
        project={project}
        image={image}
        currentPrint={{ fileId, transform: project.printTransform }}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Ceiling print" exit="close" />
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        {error ? (
          <ErrorState title="We couldn't load your print" error={error} onRetry={retry} />
        ) : (
          <Skeleton style={styles.skeleton} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { aspectRatio: 0.85, borderRadius: radii.card } });
