import range from 'lodash/range';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { Footer } from '@/components/ui/Footer';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, sizes, spacing } from '@/config/theme';

const SKELETON_TILE_COUNT = 3;

interface WizardPlaceholderProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces the cabin and the options until the catalog has loaded. */
export function WizardPlaceholder({ error, onRetry }: WizardPlaceholderProps): ReactNode {
  if (error) {
    return (
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        <ErrorState title="We couldn't load the catalogue" error={error} onRetry={onRetry} />
      </ScrollView>
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading the catalogue" style={layoutStyles.fill}>
      <Skeleton style={styles.cabin} />
      <Footer>
        <Skeleton style={styles.chips} />
        <View style={styles.tiles}>
          {range(SKELETON_TILE_COUNT).map((index) => (
            <Skeleton key={index} style={styles.tile} />
          ))}
        </View>
        <Skeleton style={styles.button} />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  cabin: { flex: 1, borderRadius: 0 },
  chips: { width: '70%', height: 34, borderRadius: radii.full },
  tiles: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xl },
  tile: { flex: 1, height: 112, borderRadius: radii.control },
  button: { height: sizes.control, borderRadius: radii.control },
});
