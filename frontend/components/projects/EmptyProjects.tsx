import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import marbleCabin from '@/assets/artwork/cabin-marble.jpg';
import steelCabin from '@/assets/artwork/cabin-steel.jpg';
import walnutCabin from '@/assets/artwork/cabin-walnut.jpg';
import { StateMessage } from '@/components/ui/StateMessage';
import { radii } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

const MAX_ARTWORK_HEIGHT_POINTS = 250;
const ARTWORK_WINDOW_FRACTION = 0.3;
const FRAME_WIDTH_POINTS = 4;

// From back to front.
const PICTURES = [
  { source: steelCabin, transform: [{ translateX: '-50%' }, { rotate: '-9deg' }, { scale: 0.84 }] },
  { source: marbleCabin, transform: [{ translateX: '50%' }, { rotate: '9deg' }, { scale: 0.84 }] },
  { source: walnutCabin, transform: [] },
] as const;

export function EmptyProjects({ onCreate }: { onCreate: () => void }): ReactNode {
  const styles = useStyles();
  const height = Math.min(useWindowDimensions().height * ARTWORK_WINDOW_FRACTION, MAX_ARTWORK_HEIGHT_POINTS);

  return (
    <StateMessage
      artwork={
        <View aria-hidden style={[styles.artwork, { height }]}>
          {PICTURES.map(({ source, transform }, index) => (
            <View key={index} style={[styles.frame, { transform }]}>
              <Image source={source} style={styles.picture} />
            </View>
          ))}
        </View>
      }
      title="No projects yet"
      message="Choose doors, walls, a ceiling and a floor, and watch your cabin take shape."
      action={{ label: 'New project', icon: 'add', onPress: onCreate }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  artwork: { aspectRatio: 0.7 },
  frame: {
    position: 'absolute',
    inset: 0,
    padding: FRAME_WIDTH_POINTS,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 20px rgba(15, 23, 42, 0.18)',
  },
  picture: { flex: 1, borderRadius: radii.card - FRAME_WIDTH_POINTS },
}));
