import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatalogErrorState } from '@/components/CatalogErrorState';
import { OptionEditor } from '@/components/staff/OptionEditor';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, sizes } from '@/config/theme';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import type { ScreenProps } from '@/types/navigation';

function EditorSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading the catalogue" style={layoutStyles.scrollContent}>
      <Skeleton style={styles.preview} />
      <Skeleton style={styles.field} />
      <Skeleton style={styles.field} />
    </View>
  );
}

export function CatalogOptionScreen({ route }: ScreenProps<'CatalogOption'>): ReactNode {
  const { surface, optionId } = route.params;
  const { catalog, error, refresh } = useCatalog();

  function renderContent(): ReactNode {
    if (catalog) {
      const option = catalog.options.find(({ id }) => id === optionId);
      return <OptionEditor catalog={catalog} surface={surface} option={option} />;
    }
    return error ? <CatalogErrorState error={error} onRetry={refresh} /> : <EditorSkeleton />;
  }

  return (
    <Screen>
      <ScreenHeader title={`${optionId ? 'Edit' : 'New'} ${surface}`} />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 1.4, borderRadius: radii.card },
  field: { height: sizes.control, borderRadius: radii.control },
});
