import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { describeDesign } from '@/domain/design/describeDesign';
import { useSnapshot } from '@/hooks/scene/useSnapshot';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { usePixelSize } from '@/hooks/ui/usePixelSize';
import type { CabinDesign, CameraPreset } from '@/types/design';

import { CabinPlaceholder } from './CabinPlaceholder';
import { SwatchBoard } from './SwatchBoard';

interface CabinSnapshotProps {
  design: CabinDesign;
  preset: CameraPreset;
  /** Gives the picture its size. */
  style?: StyleProp<ViewStyle>;
  /** Controls over the picture. They are left out when swatches replace it. */
  children?: ReactNode;
}

/** A still picture of the cabin with its lights on. */
export function CabinSnapshot({ design, preset, style, children }: CabinSnapshotProps): ReactNode {
  const styles = useStyles();
  const [size, handleLayout] = usePixelSize();
  const { snapshot, isError } = useSnapshot(design, size && { preset, ...size });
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
      {!hasFailed && children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.sceneBackground },
}));
