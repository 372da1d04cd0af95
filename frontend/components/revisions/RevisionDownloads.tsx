import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/config/theme';
import { useFontScale } from '@/hooks/ui/useFontScale';
import type { DocumentFormat } from '@/types/documents';

const DOWNLOADS: { format: DocumentFormat; title: string; caption: string; icon: IconName }[] = [
  { format: 'pdf', title: 'Issue set', caption: 'PDF', icon: 'document-text-outline' },
  { format: 'csv', title: 'Panel schedule', caption: 'CSV', icon: 'grid-outline' },
  { format: 'dxf', title: 'Drawings', caption: 'DXF · full size', icon: 'shapes-outline' },
  { format: 'print', title: 'Print image', caption: 'JPEG', icon: 'image-outline' },
];

const ICON_SIZE_POINTS = 40;
// Scaled by the text size, so that the tiles form one column before a word breaks.
const MIN_TILE_WIDTH_POINTS = 136;

interface RevisionDownloadsProps {
  printFileId: string | undefined;
  isExporting: (format: DocumentFormat) => boolean;
  onExport: (format: DocumentFormat) => void;
}

export function RevisionDownloads({ printFileId, isExporting, onExport }: RevisionDownloadsProps): ReactNode {
  const minWidth = MIN_TILE_WIDTH_POINTS * useFontScale();
  const downloads = DOWNLOADS.filter(({ format }) => format !== 'print' || printFileId);

  return (
    <View style={styles.grid}>
      {downloads.map(({ format, title, caption, icon }) => (
        <Card
          key={format}
          aria-busy={isExporting(format)}
          onPress={() => onExport(format)}
          style={[styles.tile, { minWidth }]}
        >
          <View style={styles.icon}>
            {isExporting(format) ? <Spinner /> : <IconTile icon={icon} size={ICON_SIZE_POINTS} />}
            {format === 'print' && !isExporting(format) && (
              <StoredImage fileId={printFileId ?? null} style={styles.print} />
            )}
          </View>
          <View style={layoutStyles.fill}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="onSurfaceMuted">
              {caption}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  icon: { width: ICON_SIZE_POINTS, height: ICON_SIZE_POINTS, justifyContent: 'center' },
  print: { ...StyleSheet.absoluteFill, borderRadius: radii.small },
});
