import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { SelectableTile } from '@/components/ui/SelectableTile';
import { useStoredImage } from '@/hooks/images/useStoredImage';
import type { CatalogOption } from '@/types/api';
import type { Size } from '@/types/size';

// A wider crop of a door's thumbnail no longer looks like a door.
const MAX_CROPPED_DOOR_ASPECT = 1.5;

interface OptionTileProps extends Size {
  option: CatalogOption;
  isSelected: boolean;
  onSelect: (option: CatalogOption) => void;
}

export const OptionTile = memo(function OptionTile({
  option,
  isSelected,
  onSelect,
  width,
  height,
}: OptionTileProps): ReactNode {
  const texture = useStoredImage(isSelected ? option.textureFileId : null);
  const isUncropped = option.surface === 'door' && width / height > MAX_CROPPED_DOOR_ASPECT;

  return (
    <SelectableTile
      width={width}
      height={height}
      label={option.name}
      isSelected={isSelected}
      isLoading={texture.isLoading}
      onPress={() => onSelect(option)}
    >
      <StoredImage
        fileId={option.thumbnailFileId}
        contentFit={isUncropped ? 'contain' : 'cover'}
        placeholderColor={option.baseColor}
        style={StyleSheet.absoluteFill}
      />
    </SelectableTile>
  );
});
