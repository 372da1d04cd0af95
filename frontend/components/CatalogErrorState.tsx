import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ErrorState } from './ui/ErrorState';
import { layoutStyles } from './ui/layoutStyles';

export function CatalogErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  return (
    <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
      <ErrorState title="We couldn't load the catalogue" error={error} onRetry={onRetry} />
    </ScrollView>
  );
}
