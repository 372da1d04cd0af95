import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhoneForm } from '@/components/auth/PhoneForm';
import { SessionEndBanner } from '@/components/auth/SessionEndBanner';
import { SignInArtwork } from '@/components/auth/SignInArtwork';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

// `bottomOffset` is measured from the caret. This covers the rest of the field and a margin below the button.
const CARET_CLEARANCE_POINTS = 44;

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [actionsHeight, setActionsHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View role="main" style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={actionsHeight + CARET_CLEARANCE_POINTS}
        bounces={false}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SignInArtwork />
        <View style={[styles.sheet, { paddingBottom: bottom + spacing.lg }]}>
          <View style={[layoutStyles.column, styles.sheetContent]}>
            <View>
              <Text role="heading" variant="headline">
                Sign in
              </Text>
              <Text color="onSurfaceVariant">{"We'll text you a six-digit code."}</Text>
            </View>
            <SessionEndBanner />
            <NoConnectionBanner message="Connect to sign in." />
            <PhoneForm onActionsLayout={setActionsHeight} />
          </View>
        </View>
      </KeyboardAwareScrollView>
      {isScrolled && <View style={[styles.statusBarCover, { height: top }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  statusBarCover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.sceneBackground,
  },
  sheet: {
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  sheetContent: { gap: spacing.lg, paddingHorizontal: spacing.xl },
}));
