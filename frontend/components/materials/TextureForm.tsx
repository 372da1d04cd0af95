import type { ReactNode } from 'react';

import { PreviewFormLayout } from '@/components/cabin/PreviewFormLayout';
import { PreviewScreen, usePreviewHeaderHeight } from '@/components/cabin/PreviewScreen';
import { CorrectionFields } from '@/components/textures/CorrectionFields';
import { RepeatField } from '@/components/textures/RepeatField';
import { SampleSizeFields } from '@/components/textures/SampleSizeFields';
import { TextureStatus } from '@/components/textures/TextureStatus';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import { OverlayButton } from '@/components/ui/OverlayButton';
import { FullScreenButton } from '@/components/visualizer/FullScreenButton';
import { buildMaterialPreview } from '@/domain/materials/materialPreview';
import { useAndroidBackButton } from '@/hooks/ui/useAndroidBackButton';

import { KindField } from './KindField';
import { LabelFields } from './LabelFields';
import { MaterialCabin } from './MaterialCabin';
import type { MaterialFormProps } from './types';

/** The second step of a photographed sample: its settings, below the live cabin. */
export function TextureForm({ target, draft, footer }: MaterialFormProps): ReactNode {
  const headerHeight = usePreviewHeaderHeight();
  const { preparation, appearance } = draft;
  const { resumeMarking } = preparation.marking;
  useAndroidBackButton(resumeMarking);

  return (
    <PreviewScreen
      title="Your sample"
      subtitle="Step 2 of 2"
      exitButton={
        <OverlayButton isIconOnly icon="chevron-back" label="Adjust corners" onPress={resumeMarking} />
      }
      action={
        <FullScreenButton
          subject={target.project}
          design={buildMaterialPreview(target, appearance)}
          preset="corner"
        />
      }
    >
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
    </PreviewScreen>
  );
}
