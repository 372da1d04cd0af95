import range from 'lodash/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatalogErrorState } from '@/components/CatalogErrorState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/config/theme';
import { useCatalog } from '@/hooks/catalog/useCatalog';

const SKELETON_ROW_COUNT = 4;

/** Replaces a design's picture and rows until the catalog has loaded, or offers Retry if it fails to. */
export function DesignPlaceholder(): ReactNode {
  const { error, refresh } = useCatalog();

  return error ? <CatalogErrorState error={error} onRetry={refresh} /> : <DesignSkeleton />;
}

export function DesignPlaceholderScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <DesignPlaceholder />
    </Screen>
  );
}

export function DesignSkeleton({ hasPicture = true }: { hasPicture?: boolean }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[layoutStyles.scrollContent, styles.page]}
    >
      {hasPicture && <Skeleton style={styles.picture} />}
      <Skeleton style={styles.title} />
      {range(SKELETON_ROW_COUNT).map((index) => (
        <Skeleton key={index} style={styles.row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexShrink: 1, overflow: 'hidden', paddingTop: spacing.md },
  picture: { aspectRatio: 3 / 2, borderRadius: radii.card },
  title: { width: '55%', height: 28 },
  row: { height: 56, borderRadius: radii.control },
});
