import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Footer } from '@/components/ui/Footer';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { CabinDesign, CameraPreset } from '@/types/design';

import { CabinView } from './CabinView';

const CABIN_WINDOW_FRACTION = 0.34;
const MIN_SHEET_HEIGHT_POINTS = 150;

interface CabinFormLayoutProps {
  design: CabinDesign | undefined;
  preset: CameraPreset;
  footer: ReactNode;
}

/** A scrolling form in a sheet below a live preview of the cabin. */
export function CabinFormLayout({
  design,
  preset,
  footer,
  children,
}: PropsWithChildren<CabinFormLayoutProps>): ReactNode {
  const styles = useStyles();
  const cabinHeight = Math.round(useWindowDimensions().height * CABIN_WINDOW_FRACTION);

  return (
    <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
      {/* The keyboard shrinks this frame and not the view inside it, so the GL surface keeps its size. */}
      <View style={[styles.cabinFrame, { flexBasis: cabinHeight }]}>
        <View style={[styles.cabin, { height: cabinHeight + radii.sheet }]}>
          {design && (
            <CabinView design={design} preset={preset} isInteractive style={{ height: cabinHeight }} />
          )}
        </View>
      </View>
      <View style={[styles.sheet, { flexBasis: cabinHeight }]}>
        <FormScrollView contentContainerStyle={[layoutStyles.scrollContent, styles.fields]}>
          {children}
        </FormScrollView>
      </View>
      <Footer>{footer}</Footer>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cabinFrame: { flexShrink: 10 },
  cabin: { position: 'absolute', width: '100%', backgroundColor: colors.sceneBackground },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_SHEET_HEIGHT_POINTS,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fields: { gap: spacing.lg, paddingTop: spacing.xl },
}));
