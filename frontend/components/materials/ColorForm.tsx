import type { ReactNode } from 'react';

import { PreviewFormLayout } from '@/components/cabin/PreviewFormLayout';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';

import { ColorField } from './ColorField';
import { KindField } from './KindField';
import { LabelFields } from './LabelFields';
import { MaterialCabin } from './MaterialCabin';
import type { MaterialFormProps } from './types';

/** A plain color, below the live cabin. */
export function ColorForm({ target, draft, footer }: MaterialFormProps): ReactNode {
  const { appearance } = draft;

  return (
    <PreviewFormLayout
      preview={<MaterialCabin target={target} appearance={appearance} />}
      previewScale={0.8}
      footer={footer}
    >
      <NoConnectionBanner message="Saving a sample needs a connection." />
      <ColorField color={appearance.baseColor} />
      <KindField surface={target.surface} appearance={appearance} onChange={draft.changeKind} />
      <LabelFields />
    </PreviewFormLayout>
  );
}
