import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/config/theme';
import type { SurfaceRow } from '@/domain/quotation/finishSchedule';
import { useFontScale } from '@/hooks/ui/useFontScale';
import type { CabinDesign } from '@/types/design';

import { SurfaceSwatch } from './SurfaceSwatch';

// Scaled by the text size, so that with large text the button wraps below instead of squeezing the name.
const MIN_TEXT_WIDTH_POINTS = 110;

interface SurfaceListProps {
  surfaces: SurfaceRow[];
  design: CabinDesign;
  onEditStep?: (row: SurfaceRow) => void;
}

export function SurfaceList({ surfaces, design, onEditStep }: SurfaceListProps): ReactNode {
  const fontScale = useFontScale();

  return (
    <ListGroup>
      {surfaces.map((row) => (
        <View key={row.part} style={styles.row}>
          <SurfaceSwatch row={row} design={design} style={styles.swatch} />
          <View accessible style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH_POINTS * fontScale }]}>
            <Text variant="caption" color="onSurfaceMuted">
              {compact([row.label, row.code]).join(' · ')}
            </Text>
            <Text
              variant="subtitle"
              color={row.isSelected ? 'onSurface' : 'onSurfaceMuted'}
              style={styles.name}
            >
              {row.name}
            </Text>
            <View style={styles.finishRow}>
              {row.finish !== null && (
                <Text variant="caption" color="onSurfaceMuted" style={styles.finish}>
                  {row.finish}
                </Text>
              )}
              {row.isDiscontinued && <Badge label="Discontinued" tone="warning" />}
            </View>
          </View>
          {onEditStep && (
            <TextButton
              label="Edit step"
              accessibilityLabel={`Edit step: ${row.label}`}
              onPress={() => onEditStep(row)}
            />
          )}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.sm,
  },
  swatch: { width: 48, height: 48, marginEnd: spacing.md, borderRadius: 12 },
  texts: { flexGrow: 1, flexShrink: 1, marginEnd: spacing.xs },
  finishRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { fontSize: 15, lineHeight: 20 },
  finish: { flexShrink: 1 },
});
