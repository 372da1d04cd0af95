import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Footer } from '@/components/ui/Footer';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useIsWideWindow } from '@/components/ui/useIsWideWindow';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

const PREVIEW_WINDOW_FRACTION = 0.31;
// A form needs no more height on a tablet than on a phone.
const WIDE_PREVIEW_WINDOW_FRACTION = 0.42;
const MIN_SHEET_HEIGHT_POINTS = 150;

interface PreviewFormLayoutProps {
  preview: ReactNode;
  /** Absolutely positioned controls over the visible part of the preview. */
  previewOverlay?: ReactNode;
  /** The height of a header that covers the top of the preview. The sheet stays below it. */
  topInset?: number;
  /** Scales the height of a preview below a tall header. */
  previewScale?: number;
  footer: ReactNode;
}

export function usePreviewHeight(topInset: number): number {
  const fraction = useIsWideWindow() ? WIDE_PREVIEW_WINDOW_FRACTION : PREVIEW_WINDOW_FRACTION;
  return topInset + Math.round((useWindowDimensions().height - topInset) * fraction);
}

/** A scrolling form in a sheet below a preview. */
export function PreviewFormLayout({
  preview,
  previewOverlay,
  topInset = 0,
  previewScale = 1,
  footer,
  children,
}: PropsWithChildren<PreviewFormLayoutProps>): ReactNode {
  const styles = useStyles();
  const previewHeight = Math.round(usePreviewHeight(topInset) * previewScale);

  return (
    <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
      {/* The keyboard shrinks this frame and not the view inside it, so the GL surface keeps its size. */}
      <View style={[styles.previewFrame, { flexBasis: previewHeight, minHeight: topInset }]}>
        <View style={[styles.backdrop, { height: previewHeight + radii.sheet }]}>
          <View style={{ height: previewHeight }}>{preview}</View>
        </View>
        {previewOverlay}
      </View>
      <View style={[styles.sheet, { flexBasis: previewHeight - topInset }]}>
        <FormScrollView contentContainerStyle={[layoutStyles.scrollContent, styles.fields]}>
          {children}
        </FormScrollView>
      </View>
      <Footer>{footer}</Footer>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  previewFrame: { flexShrink: 10 },
  backdrop: { position: 'absolute', width: '100%', backgroundColor: colors.sceneBackground },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_SHEET_HEIGHT_POINTS,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fields: { gap: spacing.lg, paddingTop: spacing.lg },
}));
