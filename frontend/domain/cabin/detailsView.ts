import type { BuildableCabin } from '@/domain/cabinLayout/types';
import type { CameraFraming, CameraPreset, DetailsSection, Fitting, WallSide } from '@/types/design';

import type { DetailsField } from './detailsInput';

export const FITTINGS: readonly Fitting[] = [
  'trim',
  'handrail',
  'mirror',
  'bumperRail',
  'controlPanel',
  'light',
];

/** What the user is editing in Size & fittings. */
export type EditedPart = 'size' | 'frontDoor' | 'secondEntrance' | Fitting | 'notes';

interface DetailsView extends Omit<CameraFraming, 'topInsetFraction'> {
  preset: CameraPreset;
  facedWall?: 'left' | 'right';
  isDoorOpen?: boolean;
}

/** The part that each section opens on. */
export const SECTION_PARTS: Record<DetailsSection, EditedPart> = {
  size: 'size',
  entrances: 'secondEntrance',
  fittings: 'handrail',
  notes: 'notes',
};

export function getPartSection(part: EditedPart): DetailsSection {
  if (part === 'frontDoor' || part === 'secondEntrance') {
    return 'entrances';
  }
  return part === 'size' || part === 'notes' ? part : 'fittings';
}

export function getFieldPart(field: DetailsField): EditedPart {
  if (field === 'floorLabels') {
    return 'controlPanel';
  }
  return field === 'notes' ? 'notes' : 'size';
}

const WHOLE_CABIN: DetailsView = { preset: 'corner', zoom: 1 };

/** Returns a side wall among `walls` to face, unless they include the control panel's, which is already in view. */
function findFacedWall(
  { controlPanelWall }: BuildableCabin,
  walls: (WallSide | null)[],
): DetailsView['facedWall'] {
  return walls.includes(controlPanelWall)
    ? undefined
    : walls.find((wall) => wall === 'left' || wall === 'right');
}

/** Returns the camera's view of `part`, on the wall where the layout has put it. */
export function getDetailsView(part: EditedPart, cabin: BuildableCabin): DetailsView {
  const createCloseUp = (walls: WallSide[], centerHeightMm: number, zoom: number): DetailsView => ({
    preset: 'corner',
    facedWall: findFacedWall(cabin, walls),
    centerHeightMm,
    zoom,
  });

  switch (part) {
    case 'size':
      // The margin holds the dimension lines.
      return { ...WHOLE_CABIN, zoom: 0.85 };
    case 'frontDoor':
      // The view follows the door, so its position shows only in the cabin behind it.
      return { preset: 'entrance', isDoorOpen: true, zoom: 1.05 };
    case 'secondEntrance':
      return { ...WHOLE_CABIN, facedWall: findFacedWall(cabin, [cabin.secondEntranceWall]) };
    case 'trim':
      return createCloseUp([], 750, 1.7);
    case 'handrail':
      return createCloseUp(cabin.handrailWalls, 1000, 2.9);
    case 'mirror':
      return createCloseUp([cabin.mirrorWall], 1450, 2);
    case 'bumperRail':
      return createCloseUp([], 480, 2);
    case 'controlPanel':
      return createCloseUp([cabin.controlPanelWall], 1260, 2.7);
    case 'light':
    case 'notes':
      return WHOLE_CABIN;
  }
}
