import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';

import { ColorField } from '@/components/materials/ColorField';
import { CorrectionFields } from '@/components/textures/CorrectionFields';
import { RepeatField } from '@/components/textures/RepeatField';
import { SampleSizeFields } from '@/components/textures/SampleSizeFields';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { TextureInput, TextureRules } from '@/domain/catalog/textureForm';
import type { TextureDraft } from '@/hooks/catalog/useTextureDraft';

import { ImageFields } from './ImageFields';
import { PictureField } from './PictureField';

interface TextureFieldsProps {
  rules: TextureRules;
  draft: TextureDraft;
  onMarkPhoto: () => void;
}

function PhotoFields({ draft: { preparation }, onMarkPhoto }: Omit<TextureFieldsProps, 'rules'>): ReactNode {
  const { isSubmitted } = useFormState();

  if (!preparation.marking.markedPhoto) {
    return (
      <PictureField
        label="Sample"
        hint="We straighten the photo, even out its light and hide the seams."
        error={isSubmitted ? 'Add a photo and mark its corners.' : undefined}
      >
        <Button
          label={preparation.marking.photo ? 'Mark corners' : 'Add photo'}
          icon="camera-outline"
          variant="tonal"
          isCompact
          onPress={onMarkPhoto}
        />
      </PictureField>
    );
  }
  return (
    <>
      <PictureField label="Sample" fileId={preparation.texture?.textureFileId}>
        <Button label="Adjust corners" icon="crop-outline" variant="tonal" isCompact onPress={onMarkPhoto} />
      </PictureField>
      <SampleSizeFields preparation={preparation} />
      <RepeatField preparation={preparation} />
      <CorrectionFields preparation={preparation} />
    </>
  );
}

/** The choice of a texture's source, and that source's fields. */
export function TextureFields({ rules, draft, onMarkPhoto }: TextureFieldsProps): ReactNode {
  const { field } = useController<TextureInput, 'source'>({ name: 'source' });
  const { source } = draft;
  const sourceLabels = { photo: 'Photo', image: rules.imageLabel, color: 'Colour' };

  return (
    source && (
      <>
        {rules.sources.length > 1 && (
          <SegmentedControl
            label="Source"
            choices={rules.sources.map((value) => ({ value, label: sourceLabels[value] }))}
            value={source}
            onChange={field.onChange}
          />
        )}
        {source === 'photo' && <PhotoFields draft={draft} onMarkPhoto={onMarkPhoto} />}
        {source === 'image' && <ImageFields rules={rules} />}
        {source === 'color' && <ColorField color={draft.texture.baseColor} />}
      </>
    )
  );
}
