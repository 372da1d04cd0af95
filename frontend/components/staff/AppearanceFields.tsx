import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { usePreferences } from '@/contexts/PreferencesContext';
import { UNIT_SYMBOLS } from '@/domain/cabin/lengths';
import { MATERIAL_CHOICES } from '@/domain/catalog/catalogChoices';
import type { AppearanceInput } from '@/domain/catalog/catalogForms';

import { ColorField } from './ColorField';
import { TextureField } from './TextureField';

/** The texture, color and material of the surrounding form, which is an option's or a door finish's. */
export function AppearanceFields({ textureHint }: { textureHint: string }): ReactNode {
  const { units } = usePreferences();
  const { control } = useFormContext<AppearanceInput>();
  const { field: material } = useController({ control, name: 'material' });

  return (
    <>
      <TextureField hint={textureHint} />
      <FormTextField
        control={control}
        name="textureWidthMm"
        label="Texture width"
        hint="The real width that the image covers."
        inputMode="decimal"
        suffix={UNIT_SYMBOLS[units]}
      />
      <ColorField />
      <SelectField
        label="Material"
        choices={MATERIAL_CHOICES}
        value={material.value}
        onChange={material.onChange}
      />
    </>
  );
}
