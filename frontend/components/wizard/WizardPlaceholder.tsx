import range from 'lodash/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatalogErrorState } from '@/components/CatalogErrorState';
import { Footer } from '@/components/ui/Footer';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, sizes, spacing } from '@/config/theme';

import { WizardPanel } from './WizardPanel';

const SKELETON_TILE_COUNT = 3;

interface WizardPlaceholderProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces the cabin and the options until the catalog has loaded. */
export function WizardPlaceholder({ error, onRetry }: WizardPlaceholderProps): ReactNode {
  if (error) {
    return <CatalogErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <>
      <Skeleton style={styles.cabin} />
      <WizardPanel>
        <View
          accessible
          role="progressbar"
          aria-label="Loading the catalogue"
          style={[layoutStyles.column, styles.options]}
        >
          <Skeleton style={styles.chips} />
          <View style={styles.tiles}>
            {range(SKELETON_TILE_COUNT).map((index) => (
              <Skeleton key={index} style={styles.tile} />
            ))}
          </View>
        </View>
        <Footer hasDivider={false}>
          <Skeleton style={styles.button} />
        </Footer>
      </WizardPanel>
    </>
  );
}

const styles = StyleSheet.create({
  cabin: { flex: 1, borderRadius: 0 },
  options: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  chips: { width: '70%', height: 34, borderRadius: radii.full },
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, height: 112, borderRadius: radii.control },
  button: { height: sizes.control, borderRadius: radii.control },
});
