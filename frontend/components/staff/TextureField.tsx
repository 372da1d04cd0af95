import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ImagePickerSheet } from '@/components/media/ImagePickerSheet';
import { StoredImage } from '@/components/media/StoredImage';
import { UploadProgress } from '@/components/media/UploadProgress';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { TextButton } from '@/components/ui/TextButton';
import { radii, spacing } from '@/config/theme';
import type { AppearanceInput } from '@/domain/catalog/catalogForms';
import { useImageUpload } from '@/hooks/images/useImageUpload';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { describeError } from '@/services/errors';

const THUMBNAIL_SIZE_POINTS = 64;

/** Uploads a texture as soon as it is picked, so that the 3D preview can load it. */
export function TextureField({ hint }: { hint: string }): ReactNode {
  const styles = useStyles();
  const { field, fieldState } = useController<AppearanceInput, 'textureFileId'>({ name: 'textureFileId' });
  const [isPicking, setIsPicking] = useState(false);
  const upload = useImageUpload({ purpose: 'catalogTexture', onUploaded: (file) => field.onChange(file.id) });
  const error = upload.error ? describeError(upload.error) : fieldState.error?.message;

  return (
    <Field label="Texture" hint={hint} error={error}>
      <View style={styles.row}>
        {field.value ? (
          <StoredImage fileId={field.value} accessibilityLabel="Current texture" style={styles.thumbnail} />
        ) : (
          <IconTile icon="image-outline" tone={error ? 'error' : 'neutral'} size={THUMBNAIL_SIZE_POINTS} />
        )}
        {upload.isUploading ? (
          <View style={layoutStyles.fill}>
            <UploadProgress label="Uploading texture" fraction={upload.progress} />
          </View>
        ) : (
          <Button
            label={field.value ? 'Replace texture' : 'Upload texture'}
            icon="cloud-upload-outline"
            variant="tonal"
            isCompact
            onPress={() => setIsPicking(true)}
          />
        )}
        {upload.error && <TextButton label="Retry" onPress={upload.retryUpload} />}
      </View>
      <ImagePickerSheet
        purpose="catalogTexture"
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        onPicked={upload.startUpload}
      />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE_POINTS,
    height: THUMBNAIL_SIZE_POINTS,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
