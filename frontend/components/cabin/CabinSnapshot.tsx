import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { describeDesign } from '@/domain/design/describeDesign';
import { useSnapshot } from '@/hooks/scene/useSnapshot';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { usePixelSize } from '@/hooks/ui/usePixelSize';
import type { CabinDesign, CameraFraming, CameraPreset } from '@/types/design';
import type { PixelSize } from '@/types/graphics';

import { CabinPlaceholder } from './CabinPlaceholder';
import { SwatchBoard } from './SwatchBoard';

interface CabinSnapshotProps {
  design: CabinDesign;
  preset: CameraPreset;
  framing?: CameraFraming;
  /** The size to render at, for a picture that a document reuses. By default it is the size on screen. */
  pixelSize?: PixelSize;
  /** Gives the picture its size. */
  style?: StyleProp<ViewStyle>;
}

/** A still picture of the cabin with its lights on. */
export function CabinSnapshot({ design, preset, framing, pixelSize, style }: CabinSnapshotProps): ReactNode {
  const styles = useStyles();
  const [layoutSize, handleLayout] = usePixelSize();
  const size = pixelSize ?? layoutSize;
  const { snapshot, isError } = useSnapshot(design, size && { preset, framing, ...size });
  const hasFailed = isError && !snapshot;

  return (
    <View onLayout={handleLayout} style={[styles.frame, style]}>
      {hasFailed ? (
        <SwatchBoard design={design} />
      ) : (
        <View
          accessible
          role="img"
          aria-label={`3D view of the cabin. ${describeDesign(design)}`}
          aria-busy={!snapshot}
          style={layoutStyles.fill}
        >
          {snapshot ? (
            <Image
              source={{ uri: snapshot.uri }}
              accessibilityLabel=""
              cachePolicy="memory"
              style={layoutStyles.fill}
            />
          ) : (
            <CabinPlaceholder />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.sceneBackground },
}));
