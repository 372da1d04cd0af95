import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { SelectableTile } from '@/components/ui/SelectableTile';
import { useStoredImage } from '@/hooks/useStoredImage';
import type { CatalogOption } from '@/types/api';
import type { Size } from '@/types/size';

interface OptionTileProps extends Size {
  option: CatalogOption;
  isSelected: boolean;
  onSelect: (option: CatalogOption) => void;
}

export const OptionTile = memo(function OptionTile({
  option,
  isSelected,
  onSelect,
  ...size
}: OptionTileProps): ReactNode {
  const texture = useStoredImage(isSelected ? option.textureFileId : null);

  return (
    <SelectableTile
      {...size}
      label={option.name}
      isSelected={isSelected}
      isLoading={texture.isLoading}
      onPress={() => onSelect(option)}
    >
      <StoredImage
        fileId={option.thumbnailFileId}
        placeholderColor={option.baseColor}
        style={StyleSheet.absoluteFill}
      />
    </SelectableTile>
  );
});
