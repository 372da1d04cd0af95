import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { Icon } from '@/components/ui/Icon';
import { computePrintPanel } from '@/domain/cabinLayout/ceiling';
import { computePrintCrop, computePrintPlacement } from '@/domain/images/printFraming';
import { useStoredImage } from '@/hooks/images/useStoredImage';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { CabinSize, CeilingPrint } from '@/types/design';
import type { Size } from '@/types/size';

interface FramedPrintProps {
  print: CeilingPrint;
  size: CabinSize;
  /** Gives the view its size. The framed print covers it. */
  style?: StyleProp<ViewStyle>;
}

function computeImageStyle({ print, size }: FramedPrintProps, imageSize: Size, viewSize: Size): ViewStyle {
  const panel = computePrintPanel(size);
  const pointsPerMm = Math.max(viewSize.width / panel.widthMm, viewSize.height / panel.depthMm);
  const frameSize = { width: panel.widthMm * pointsPerMm, height: panel.depthMm * pointsPerMm };
  const placement = computePrintPlacement(computePrintCrop(imageSize, panel, print.transform), frameSize);

  return {
    position: 'absolute',
    left: placement.left + (viewSize.width - frameSize.width) / 2,
    top: placement.top + (viewSize.height - frameSize.height) / 2,
    width: placement.width,
    height: placement.height,
    transform: [{ rotate: `${placement.rotationDegrees}deg` }],
  };
}

/** A project's print as it is framed on the ceiling, with the door side at the top. */
export function FramedPrint(props: FramedPrintProps): ReactNode {
  const { print, style } = props;
  const styles = useStyles();
  const { image } = useStoredImage(print.fileId);
  const [viewSize, setViewSize] = useState<Size>();

  return (
    <View
      accessible
      role="img"
      aria-label="Your print"
      onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
      style={[styles.view, style]}
    >
      {image && viewSize ? (
        <StoredImage fileId={print.fileId} style={computeImageStyle(props, image, viewSize)} />
      ) : (
        <Icon name="image-outline" size={24} color="onSurfaceMuted" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  view: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
}));
