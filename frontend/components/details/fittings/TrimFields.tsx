import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SectionProps } from '@/components/details/types';
import { CatalogSwatch } from '@/components/media/CatalogSwatch';
import { Icon } from '@/components/ui/Icon';
import { type Tile, TileField } from '@/components/ui/TileField';
import { radii, spacing } from '@/config/theme';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import type { DoorFinish } from '@/types/api';

import { UNSELECTED_TRIM_COLOR } from './FittingSwatch';

export function TrimSwatch({ finish }: { finish: DoorFinish | null }): ReactNode {
  return <CatalogSwatch entry={finish} emptyColor={UNSELECTED_TRIM_COLOR} />;
}

export function TrimFields({ draft: { values, changeValues }, layout }: SectionProps): ReactNode {
  const styles = useStyles();
  const finishes = useCatalog().catalog?.doorFinishes ?? [];

  const matchingTile: Tile = {
    label: 'Match doors',
    picture: (
      <>
        <TrimSwatch finish={layout.cabin.doorFinish} />
        <View style={styles.link}>
          <Icon name="link" />
        </View>
      </>
    ),
    isSelected: values.trimFinish === null,
    onPress: () => changeValues({ trimFinish: null }),
  };
  const finishTiles = finishes
    .filter(({ name, active }) => active || name === values.trimFinish)
    .map((finish): Tile => ({
      label: finish.active ? finish.name : `${finish.name} (Discontinued)`,
      picture: <TrimSwatch finish={finish} />,
      isSelected: finish.name === values.trimFinish,
      onPress: () => changeValues({ trimFinish: finish.name }),
    }));

  return (
    <TileField
      label="Trim finish"
      annotation="Skirting, rails and entrance walls"
      variant="swatch"
      columnCount={3}
      tiles={[matchingTile, ...finishTiles]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: { margin: 'auto', padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.surface },
}));
