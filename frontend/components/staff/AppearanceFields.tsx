import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FormLengthField } from '@/components/lengths/FormLengthField';
import { SelectField } from '@/components/ui/SelectField';
import { MATERIAL_CHOICES } from '@/domain/catalog/catalogChoices';
import type { AppearanceInput } from '@/domain/catalog/catalogForms';

import { ColorField } from './ColorField';
import { TextureField } from './TextureField';

/** The texture, color and material of the surrounding form, which is an option's or a door finish's. */
export function AppearanceFields({ textureHint }: { textureHint: string }): ReactNode {
  const { control } = useFormContext<AppearanceInput>();
  const { field: material } = useController({ control, name: 'material' });

  return (
    <>
      <TextureField hint={textureHint} />
      <FormLengthField
        control={control}
        name="textureWidthMm"
        label="Texture width"
        hint="The real width that the image covers."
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
