import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SectionProps } from '@/components/details/types';
import { DoorPictogram } from '@/components/pictograms/DoorPictogram';
import { WallPictogram } from '@/components/pictograms/WallPictogram';
import { type Tile, TileField } from '@/components/ui/TileField';
import { spacing } from '@/config/theme';
import type { EditedPart } from '@/domain/cabin/detailsView';
import { findDoorHandDisabledReason, findDoorPositionDisabledReason } from '@/domain/cabin/disabledReasons';
import { useFontScale } from '@/hooks/ui/useFontScale';
import type { DesignValues } from '@/types/design';

import { EntrancePlan } from './EntrancePlan';

const MIN_COLUMN_WIDTH_POINTS = 132;
const POSITION_LABELS = { left: 'Left', center: 'Centre', right: 'Right' };

export function EntrancesSection({
  draft,
  layout,
  onEditPart,
}: SectionProps & { onEditPart: (part: EditedPart) => void }): ReactNode {
  const columnStyle = { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH_POINTS * useFontScale() };
  const { cabin } = layout;
  const isSwing = cabin.doorOperation === 'swing';
  const handDisabledReason = findDoorHandDisabledReason(cabin);

  function changePart(part: EditedPart, changes: Partial<DesignValues>): void {
    draft.changeValues(changes);
    onEditPart(part);
  }

  const entranceTiles = ([null, 'rear', 'left', 'right'] as const).map((wall): Tile => {
    const isSelected = wall === cabin.secondEntranceWall;
    return {
      label: upperFirst(wall ?? 'none'),
      picture: <WallPictogram wall={wall} mark="door" isSelected={isSelected} />,
      isSelected,
      onPress: () => changePart('secondEntrance', { secondEntranceWall: wall }),
    };
  });

  const positionTiles = (['left', 'center', 'right'] as const).map((doorPosition): Tile => {
    const isSelected = doorPosition === cabin.doorPosition;
    const isCentered = doorPosition === 'center';
    return {
      label: POSITION_LABELS[doorPosition],
      picture: (
        <DoorPictogram
          symbol={isCentered ? 'centered' : 'offCenter'}
          isMirrored={doorPosition === 'right'}
          isSelected={isSelected}
        />
      ),
      isSelected,
      disabledReason: isCentered ? undefined : findDoorPositionDisabledReason(cabin),
      onPress: () => changePart('frontDoor', { doorPosition }),
    };
  });

  const handTiles = (['left', 'right'] as const).map((doorHand): Tile => {
    const isSelected = !handDisabledReason && doorHand === cabin.doorHand;
    return {
      label: isSwing ? `Hinged ${doorHand}` : `To the ${doorHand}`,
      picture: (
        <DoorPictogram
          symbol={isSwing ? 'swing' : 'sideOpening'}
          isMirrored={doorHand === 'right'}
          isSelected={isSelected}
        />
      ),
      isSelected,
      disabledReason: handDisabledReason,
      onPress: () => changePart('frontDoor', { doorHand }),
    };
  });

  return (
    <>
      <View style={styles.row}>
        <View style={columnStyle}>
          <EntrancePlan layout={layout} />
        </View>
        <View style={columnStyle}>
          <TileField label="Second entrance" tiles={entranceTiles} columnCount={2} />
        </View>
      </View>
      <TileField label="Front door position" annotation="Seen from the landing" tiles={positionTiles} />
      <TileField label="Front door opens" tiles={handTiles} />
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md } });
