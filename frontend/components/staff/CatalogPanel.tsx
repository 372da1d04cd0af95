import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui/ChipRow';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/config/theme';
import { SURFACE_CHOICES } from '@/domain/catalog/catalogChoices';
import type { Surface } from '@/types/api';

import { CatalogList } from './CatalogList';

interface CatalogPanelProps {
  surface: Surface;
  onSurfaceChange: (surface: Surface) => void;
}

/** The staff's view of the catalog, retired options included. It fills its parent and has the page margins. */
export function CatalogPanel({ surface, onSurfaceChange }: CatalogPanelProps): ReactNode {
  return (
    <View style={[layoutStyles.column, styles.panel]}>
      <ChipRow label="Surface" choices={SURFACE_CHOICES} value={surface} onChange={onSurfaceChange} />
      <CatalogList key={surface} surface={surface} />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1, gap: spacing.sm } });
