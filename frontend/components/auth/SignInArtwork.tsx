import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import artwork from '@/assets/artwork/sign-in.jpg';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

// The picture is darkened only behind white text.
const STATUS_BAR_SCRIM = { colors: ['rgba(0, 0, 0, 0.5)', 'rgba(0, 0, 0, 0)'], locations: [0, 1] } as const;
const TITLE_SCRIM = {
  colors: ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.55)', 'rgba(0, 0, 0, 0.8)'],
  locations: [0, 0.4, 1],
} as const;

/** The cabin picture and the app's name. Its bottom edge extends beneath the sign-in sheet's corners. */
export function SignInArtwork(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.artwork}>
      <Image source={artwork} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />
      <LinearGradient {...STATUS_BAR_SCRIM} style={[styles.statusBarScrim, { height: top + spacing.xxxl }]} />
      <LinearGradient {...TITLE_SCRIM} style={styles.titleScrim}>
        <View style={[layoutStyles.column, styles.brand]}>
          <Logo size={56} />
          <View style={layoutStyles.fill}>
            <Text variant="headline" color="onOverlay">
              Liftelier
            </Text>
            {!isLargeText && (
              <Text color="onOverlay" style={styles.tagline}>
                Design your lift cabin in 3D
              </Text>
            )}
          </View>
        </View>
      </LinearGradient>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  artwork: {
    flexGrow: 1,
    justifyContent: 'space-between',
    marginBottom: -radii.sheet,
    backgroundColor: colors.sceneBackground,
  },
  statusBarScrim: { marginBottom: -spacing.xxxl },
  titleScrim: { paddingTop: spacing.xxxl, paddingBottom: radii.sheet + spacing.xl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.xl },
  tagline: { fontSize: 15 },
}));
