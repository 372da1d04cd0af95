import compact from 'lodash/compact';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CabinSnapshot } from '@/components/cabin/CabinSnapshot';
import { SurfaceSwatch } from '@/components/summary/SurfaceSwatch';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { INTERIOR_VIEW } from '@/config/graphics';
import { radii, spacing } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { formatCabinSize } from '@/domain/cabin/cabinSize';
import { formatCabinCount } from '@/domain/projects/jobDetails';
import { listSurfaceChoices } from '@/domain/quotation/surfaceChoices';
import type { DocumentContent } from '@/types/documentRecord';

interface RevisionPreviewProps extends PropsWithChildren {
  letter: string;
  content: DocumentContent;
}

/** A card with a revision's picture, name and swatches, followed by `children`. */
export function RevisionPreview({ letter, content, children }: RevisionPreviewProps): ReactNode {
  const { units } = usePreferences();
  const isStacked = useIsLargeText();
  const { projectName, design, job } = content;
  const jobLine = compact([job.cabinCount ? formatCabinCount(job.cabinCount) : null, job.liftReference]).join(
    ' · ',
  );

  return (
    <Card style={styles.card}>
      <View style={[styles.overview, !isStacked && styles.row]}>
        <CabinSnapshot
          design={design}
          preset={INTERIOR_VIEW.preset}
          pixelSize={INTERIOR_VIEW}
          style={[styles.picture, !isStacked && styles.narrowPicture]}
        />
        <View style={styles.texts}>
          <Badge label={`Revision ${letter}`} tone="primary" icon="lock-closed" />
          <Text variant="title" numberOfLines={3}>
            {projectName}
          </Text>
          <Text variant="caption" color="onSurfaceMuted">
            {compact([formatCabinSize(design.size, units), jobLine]).join('\n')}
          </Text>
          <View aria-hidden style={styles.swatches}>
            {listSurfaceChoices(design).map((row) => (
              <SurfaceSwatch key={row.part} row={row} design={design} style={styles.swatch} />
            ))}
          </View>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: spacing.md, padding: spacing.md },
  overview: { gap: spacing.md },
  row: { flexDirection: 'row' },
  picture: { height: 172, borderRadius: radii.control },
  narrowPicture: { width: '37%' },
  texts: { flexShrink: 1, justifyContent: 'center', gap: spacing.xs },
  swatches: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  swatch: { width: 32, flexShrink: 1, aspectRatio: 1, borderRadius: radii.small },
});
