import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CatalogSwatch } from '@/components/media/CatalogSwatch';
import { SelectableTile } from '@/components/ui/SelectableTile';
import { isOwnMaterial } from '@/domain/materials/ownMaterials';
import { useStoredImage } from '@/hooks/images/useStoredImage';
import type { CatalogOption } from '@/types/api';
import type { Size } from '@/types/size';

import { AboutButton } from './AboutButton';

// A wider crop of a door's thumbnail no longer looks like a door.
const MAX_CROPPED_DOOR_ASPECT = 1.5;
// In a shorter tile, the About label and the selection marker would hide the picture.
const MIN_ABOUT_LABEL_TILE_HEIGHT_POINTS = 80;

interface OptionTileProps extends Size {
  option: CatalogOption;
  isSelected: boolean;
  onSelect: (option: CatalogOption) => void;
  onOpenAbout: (option: CatalogOption) => void;
}

export const OptionTile = memo(function OptionTile({
  option,
  isSelected,
  onSelect,
  onOpenAbout,
  width,
  height,
}: OptionTileProps): ReactNode {
  const texture = useStoredImage(isSelected ? option.textureFileId : null);
  const isUncropped = option.surface === 'door' && width / height > MAX_CROPPED_DOOR_ASPECT;
  // An own material is renamed and removed there, which must not need a change of the design.
  const hasAboutButton = isSelected || isOwnMaterial(option);

  return (
    <View>
      <SelectableTile
        width={width}
        height={height}
        label={option.name}
        isSelected={isSelected}
        isLoading={texture.isLoading}
        onPress={() => onSelect(option)}
      >
        <CatalogSwatch entry={option} contentFit={isUncropped ? 'contain' : 'cover'} />
      </SelectableTile>
      {hasAboutButton && (
        <AboutButton
          optionName={option.name}
          pictureHeight={height}
          isIconOnly={!isSelected || height < MIN_ABOUT_LABEL_TILE_HEIGHT_POINTS}
          onPress={() => onOpenAbout(option)}
        />
      )}
    </View>
  );
});
