import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormLengthField } from '@/components/lengths/FormLengthField';
import { FieldRow } from '@/components/ui/FieldRow';
import { usePreferences } from '@/contexts/PreferencesContext';
import { formatLength } from '@/domain/cabin/lengths';
import type { TexturePreparation } from '@/hooks/textures/useTexturePreparation';
import type { LengthUnits } from '@/types/design';

const MIN_FIELD_WIDTHS_POINTS: Record<LengthUnits, number> = { millimeters: 130, inches: 280 };

/** The real size of the marked area, which gives the texture its scale. */
export function SampleSizeFields({ preparation }: { preparation: TexturePreparation }): ReactNode {
  const { control, texture } = preparation;
  const { units } = usePreferences();
  const isHeightEstimated = useWatch({ control, name: 'sampleHeightMm' }) === '';

  return (
    <FieldRow minFieldWidth={MIN_FIELD_WIDTHS_POINTS[units]}>
      <FormLengthField control={control} name="sampleWidthMm" label="Real width" />
      <FormLengthField
        control={control}
        name="sampleHeightMm"
        label="Height"
        annotation={
          texture && isHeightEstimated ? `≈ ${formatLength(texture.sampleHeightMm, units)}` : 'Optional'
        }
      />
    </FieldRow>
  );
}
