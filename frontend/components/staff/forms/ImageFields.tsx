import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { FormLengthField } from '@/components/lengths/FormLengthField';
import { ImagePickerSheet } from '@/components/media/ImagePickerSheet';
import { UploadProgress } from '@/components/media/UploadProgress';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextButton } from '@/components/ui/TextButton';
import type { TextureInput, TextureRules } from '@/domain/catalog/textureForm';
import { useImageUpload } from '@/hooks/images/useImageUpload';
import { describeError } from '@/services/errors';

import { PictureField } from './PictureField';

/** Uploads an image as soon as it is picked, so that the 3D preview can load it. */
export function ImageFields({ rules }: { rules: TextureRules }): ReactNode {
  const { control } = useFormContext<TextureInput>();
  const { field: fileId, fieldState } = useController({ control, name: 'textureFileId' });
  const { field: repeatMode } = useController({ control, name: 'repeatMode' });
  const [isPicking, setIsPicking] = useState(false);
  const upload = useImageUpload({
    purpose: 'catalogTexture',
    onUploaded: (file) => fileId.onChange(file.id),
  });

  return (
    <>
      <PictureField
        label={rules.imageLabel}
        annotation={rules.isImageOptional ? 'Optional' : undefined}
        hint={rules.imageHint}
        error={upload.error ? describeError(upload.error) : fieldState.error?.message}
        fileId={fileId.value}
      >
        {upload.isUploading ? (
          <View style={layoutStyles.fill}>
            <UploadProgress label="Uploading image" fraction={upload.progress} />
          </View>
        ) : (
          <Button
            label={fileId.value ? 'Replace image' : 'Upload image'}
            icon="cloud-upload-outline"
            variant="tonal"
            isCompact
            onPress={() => setIsPicking(true)}
          />
        )}
        {upload.error && <TextButton label="Retry" onPress={upload.retryUpload} />}
        {rules.isImageOptional && fileId.value !== '' && (
          <TextButton label="Remove" onPress={() => fileId.onChange('')} />
        )}
      </PictureField>
      {rules.hasWidth && (
        <FormLengthField
          control={control}
          name="textureWidthMm"
          label="Real width"
          hint="The width that the image covers."
        />
      )}
      {rules.hasRepeatMode && (
        <SwitchRow
          title="Regular pattern"
          subtitle="Keeps stripes, checks and joints in line across panels."
          isOn={repeatMode.value !== 'natural'}
          onChange={(isOn) => repeatMode.onChange(isOn ? 'pattern' : 'natural')}
        />
      )}
      <ImagePickerSheet
        purpose="catalogTexture"
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        onPicked={upload.startUpload}
      />
    </>
  );
}
