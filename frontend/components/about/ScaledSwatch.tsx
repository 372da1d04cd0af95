import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { radii, spacing } from '@/config/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { formatLength } from '@/domain/cabin/lengths';
import { computeScaleBar } from '@/domain/materials/swatchScale';
import { useStoredImage } from '@/hooks/images/useStoredImage';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { DoorFinish } from '@/types/api';
import type { Size } from '@/types/size';

/** The texture of an option or a door finish, with a bar that shows its real size. It fills its parent. */
export function ScaledSwatch({ source }: { source: DoorFinish & { isPlainColor?: boolean } }): ReactNode {
  const styles = useStyles();
  const { units } = usePreferences();
  const [frame, setFrame] = useState<Size>();
  const { image } = useStoredImage(source.textureFileId);
  const hasScale = !source.isPlainColor && source.material !== 'existing';
  const bar =
    hasScale && image && frame && computeScaleBar({ ...image, widthMm: source.textureWidthMm }, frame, units);

  return (
    <View
      testID="scaled-swatch"
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
      style={layoutStyles.fill}
    >
      <StoredImage
        fileId={image ? source.textureFileId : source.thumbnailFileId}
        placeholderColor={source.baseColor}
        accessibilityLabel={`Swatch of ${source.name}`}
        style={StyleSheet.absoluteFill}
      />
      {bar && (
        <View style={styles.scale}>
          <View style={[styles.bar, { width: bar.widthPoints }]}>
            <View style={styles.line} />
          </View>
          <OverlayLabel variant="captionStrong">{formatLength(bar.lengthMm, units)}</OverlayLabel>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scale: {
    position: 'absolute',
    left: spacing.lg,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  bar: {
    height: 9,
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.onOverlay,
  },
  line: { height: 1, backgroundColor: colors.onOverlay },
}));
