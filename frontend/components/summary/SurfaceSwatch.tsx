import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { FramedPrint } from '@/components/print/FramedPrint';
import { Icon } from '@/components/ui/Icon';
import type { SurfaceChoice } from '@/domain/quotation/surfaceChoices';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { CabinDesign } from '@/types/design';

interface SurfaceSwatchProps {
  row: SurfaceChoice;
  design: CabinDesign;
  /** Gives the swatch its size and corner radius. */
  style: StyleProp<ViewStyle>;
}

export function SurfaceSwatch({ row, design, style }: SurfaceSwatchProps): ReactNode {
  const styles = useStyles();

  if (row.isCustomPrint && design.print) {
    return <FramedPrint print={design.print} size={design.size} style={style} />;
  }
  return row.swatch ? (
    <StoredImage
      fileId={row.swatch.fileId}
      placeholderColor={row.swatch.color}
      style={[styles.edge, style]}
    />
  ) : (
    <View style={[styles.empty, style]}>
      <Icon name="color-palette-outline" color="onSurfaceMuted" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Separates a white or black finish from a card of the same color.
  edge: { borderWidth: 1, borderColor: colors.divider },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
}));
