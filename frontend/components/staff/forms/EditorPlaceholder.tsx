import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatalogErrorState } from '@/components/CatalogErrorState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, sizes } from '@/config/theme';

interface EditorPlaceholderProps {
  title: string;
  error: Error | null;
  onRetry: () => void;
}

/** The screen of an editor whose data has not loaded. */
export function EditorPlaceholder({ title, error, onRetry }: EditorPlaceholderProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      {error ? (
        <CatalogErrorState error={error} onRetry={onRetry} />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label="Loading the catalogue"
          style={layoutStyles.scrollContent}
        >
          <Skeleton style={styles.preview} />
          <Skeleton style={styles.field} />
          <Skeleton style={styles.field} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 1.4, borderRadius: radii.card },
  field: { height: sizes.control, borderRadius: radii.control },
});
