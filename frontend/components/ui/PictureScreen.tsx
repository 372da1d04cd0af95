import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { OverlayButton } from './OverlayButton';
import { ScreenHeader } from './ScreenHeader';

const HEADER_HEIGHT_POINTS = sizes.touchTarget + 2 * spacing.sm;
// Keeps the status bar legible over a luminous ceiling.
const SCRIM_COLORS = ['rgba(0, 0, 0, 0.6)', 'rgba(0, 0, 0, 0)'] as const;

interface PictureScreenProps extends PropsWithChildren {
  /** Appears in the header once the picture has scrolled away. */
  title: string;
  /** Fills a frame that extends beneath the status bar and the header. */
  picture: ReactNode;
  pictureHeight: number;
  action?: { icon: IconName; label: string; onPress: () => void };
  footer?: ReactNode;
}

/** A scrolling screen that starts with an edge-to-edge picture. */
export function PictureScreen({
  title,
  picture,
  pictureHeight,
  action,
  footer,
  children,
}: PictureScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top, left, right } = useSafeAreaInsets();
  const [isPictureVisible, setIsPictureVisible] = useState(true);
  // At this offset the picture's own controls would slide beneath the header's buttons.
  const pictureEndOffset = pictureHeight - top - 2 * HEADER_HEIGHT_POINTS;

  return (
    <View role="main" style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      <View
        style={[styles.header, !isPictureVisible && styles.solidHeader, { paddingTop: top, left, right }]}
      >
        {isPictureVisible ? (
          <>
            {isFocused && <StatusBar style="light" />}
            <LinearGradient colors={SCRIM_COLORS} style={styles.scrim} />
            <View style={[layoutStyles.column, styles.overlayButtons]}>
              <OverlayButton
                isIconOnly
                icon="chevron-back"
                label="Go back"
                onPress={() => navigation.goBack()}
              />
              {action && <OverlayButton isIconOnly {...action} />}
            </View>
          </>
        ) : (
          <ScreenHeader title={title} action={action && <IconButton {...action} />} />
        )}
      </View>
      <ScrollView
        onScroll={({ nativeEvent }) =>
          setIsPictureVisible(nativeEvent.contentOffset.y <= Math.max(pictureEndOffset, 0))
        }
        scrollEventThrottle={16}
      >
        <View style={styles.overscrollArea} />
        <View style={{ height: pictureHeight }}>{picture}</View>
        <View style={[layoutStyles.scrollContent, styles.content]}>{children}</View>
      </ScrollView>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: 'absolute', top: 0, zIndex: 1, pointerEvents: 'box-none' },
  solidHeader: { backgroundColor: colors.background, pointerEvents: 'auto' },
  scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  overlayButtons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  // Continues the picture's background above it while iOS bounces the scroll view.
  overscrollArea: {
    position: 'absolute',
    top: -1000,
    height: 1000,
    width: '100%',
    backgroundColor: colors.sceneBackground,
  },
  content: { paddingTop: spacing.md },
}));
