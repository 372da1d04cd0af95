import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PreviewFormLayout } from '@/components/cabin/PreviewFormLayout';
import { CorrectionFields } from '@/components/textures/CorrectionFields';
import { RepeatField } from '@/components/textures/RepeatField';
import { SampleSizeFields } from '@/components/textures/SampleSizeFields';
import { TextureStatus } from '@/components/textures/TextureStatus';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import { OverlayButton } from '@/components/ui/OverlayButton';
import { VisualizerHeader } from '@/components/visualizer/VisualizerHeader';
import { sizes, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useAndroidBackButton } from '@/hooks/ui/useAndroidBackButton';

import { KindField } from './KindField';
import { LabelFields } from './LabelFields';
import { MaterialCabin } from './MaterialCabin';
import type { MaterialFormProps } from './types';

/** The second step of a photographed sample: its settings, below the live cabin. */
export function TextureForm({ target, draft, footer }: MaterialFormProps): ReactNode {
  const styles = useStyles();
  const headerHeight = useSafeAreaInsets().top + spacing.sm + sizes.touchTarget;
  const { preparation, appearance } = draft;
  const { resumeMarking } = preparation.marking;
  useAndroidBackButton(resumeMarking);

  return (
    <View role="main" style={styles.screen}>
      <View style={styles.header}>
        <VisualizerHeader
          title="Your sample"
          action={<OverlayButton icon="crop-outline" label="Corners" onPress={resumeMarking} />}
        />
      </View>
      <PreviewFormLayout
        preview={<MaterialCabin target={target} appearance={appearance} topInset={headerHeight} />}
        previewOverlay={<TextureStatus preparation={preparation} />}
        topInset={headerHeight}
        footer={footer}
      >
        <NoConnectionBanner message="Saving a sample needs a connection." />
        <SampleSizeFields preparation={preparation} />
        <KindField surface={target.surface} appearance={appearance} onChange={draft.changeKind} />
        <RepeatField preparation={preparation} />
        <LabelFields />
        <CorrectionFields preparation={preparation} />
      </PreviewFormLayout>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { position: 'absolute', width: '100%', zIndex: 1 },
}));
