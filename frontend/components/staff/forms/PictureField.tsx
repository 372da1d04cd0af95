import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { Field, type FieldProps } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/IconTile';
import { radii, spacing } from '@/config/theme';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

const THUMBNAIL_SIZE_POINTS = 64;

/** A stored image, beside the controls that change it. */
export function PictureField({
  fileId,
  children,
  ...fieldProps
}: PropsWithChildren<FieldProps & { fileId?: string }>): ReactNode {
  const styles = useStyles();
  const { label, error } = fieldProps;

  return (
    <Field {...fieldProps}>
      <View style={styles.row}>
        {fileId ? (
          <StoredImage
            fileId={fileId}
            accessibilityLabel={`Current ${label.toLowerCase()}`}
            style={styles.thumbnail}
          />
        ) : (
          <IconTile icon="image-outline" tone={error ? 'error' : 'neutral'} size={THUMBNAIL_SIZE_POINTS} />
        )}
        {children}
      </View>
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
