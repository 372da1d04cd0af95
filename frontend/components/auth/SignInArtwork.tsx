import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import artwork from '@/assets/artwork/sign-in.jpg';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

// Darkens the picture behind the status bar and the white title.
const SCRIM_COLORS = [
  'rgba(0, 0, 0, 0.4)',
  'rgba(0, 0, 0, 0)',
  'rgba(0, 0, 0, 0.5)',
  'rgba(0, 0, 0, 0.8)',
] as const;
const SCRIM_LOCATIONS = [0, 0.2, 0.5, 1] as const;

/** The cabin picture and the app's name. Its bottom edge extends beneath the sign-in sheet's corners. */
export function SignInArtwork(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.artwork, { paddingTop: top + spacing.xxxl }]}>
      <Image source={artwork} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />
      <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={StyleSheet.absoluteFill} />
      <View style={[layoutStyles.column, styles.brand]}>
        <Logo size={56} />
        <View style={layoutStyles.fill}>
          <Text variant="headline" color="onOverlay">
            Liftelier
          </Text>
          <Text color="onOverlay" style={styles.tagline}>
            Design your lift cabin in 3D
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  artwork: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    marginBottom: -radii.sheet,
    paddingBottom: radii.sheet + spacing.xl,
    backgroundColor: colors.sceneBackground,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.xl },
  tagline: { fontSize: 15 },
}));
