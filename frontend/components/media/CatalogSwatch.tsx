import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CatalogOption, DoorFinish } from '@/types/api';

import { StoredImage } from './StoredImage';

interface CatalogSwatchProps extends Pick<ComponentProps<typeof StoredImage>, 'style' | 'contentFit'> {
  entry: CatalogOption | DoorFinish | null;
  /** Shown while `entry` is null. */
  emptyColor?: string;
}

/** The thumbnail of an option or a finish, or its color until that loads. By default it fills its parent. */
export function CatalogSwatch({ entry, emptyColor, ...props }: CatalogSwatchProps): ReactNode {
  return (
    <StoredImage
      fileId={entry?.thumbnailFileId ?? null}
      placeholderColor={entry?.baseColor ?? emptyColor}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
