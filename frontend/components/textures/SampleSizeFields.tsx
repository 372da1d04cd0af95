import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormLengthField } from '@/components/lengths/FormLengthField';
import { LengthFieldRow } from '@/components/lengths/LengthFieldRow';
import { usePreferences } from '@/contexts/PreferencesContext';
import { formatLength } from '@/domain/cabin/lengths';
import type { TexturePreparation } from '@/hooks/textures/useTexturePreparation';

const MIN_FIELD_WIDTH_POINTS = 130;

/** The real size of the marked area, which gives the texture its scale. */
export function SampleSizeFields({ preparation }: { preparation: TexturePreparation }): ReactNode {
  const { control, texture } = preparation;
  const { units } = usePreferences();
  const isHeightEstimated = useWatch({ control, name: 'sampleHeightMm' }) === '';

  return (
    <LengthFieldRow minFieldWidth={MIN_FIELD_WIDTH_POINTS}>
      <FormLengthField control={control} name="sampleWidthMm" label="Real width" />
      <FormLengthField
        control={control}
        name="sampleHeightMm"
        label="Height"
        annotation={
          texture && isHeightEstimated ? `≈ ${formatLength(texture.sampleHeightMm, units)}` : 'Optional'
        }
      />
    </LengthFieldRow>
  );
}
