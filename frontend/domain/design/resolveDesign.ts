import type { Catalog, CatalogOption, DoorFinish } from '@/types/api';
import type { CabinDesign, CabinSize, DesignValues } from '@/types/design';

import { getWallOptionId } from './walls';

export function pickCabinSize(values: CabinSize): CabinSize {
  const { cabinWidthMm, cabinDepthMm, cabinHeightMm, doorWidthMm, doorHeightMm } = values;
  return { cabinWidthMm, cabinDepthMm, cabinHeightMm, doorWidthMm, doorHeightMm };
}

/** Resolves option ids and finish names against `catalog`, retired options included. */
export function resolveDesign(
  values: DesignValues,
  catalog: Pick<Catalog, 'options' | 'doorFinishes'>,
): CabinDesign {
  const findOption = (optionId: string | null): CatalogOption | null =>
    catalog.options.find((option) => option.id === optionId) ?? null;
  const findFinish = (name: string | null): DoorFinish | null =>
    catalog.doorFinishes.find((finish) => finish.name === name) ?? null;

  return {
    size: pickCabinSize(values),
    door: findOption(values.doorOptionId),
    doorFinish: findFinish(values.doorFinish),
    trimFinish: findFinish(values.trimFinish),
    walls: {
      left: findOption(getWallOptionId(values, 'left')),
      rear: findOption(getWallOptionId(values, 'rear')),
      right: findOption(getWallOptionId(values, 'right')),
    },
    ceiling: findOption(values.ceilingOptionId),
    print: values.ceilingUploadId
      ? { fileId: values.ceilingUploadId, transform: values.printTransform }
      : null,
    floor: findOption(values.floorOptionId),
    doorPosition: values.doorPosition,
    doorHand: values.doorHand,
    secondEntranceWall: values.secondEntranceWall,
    wallLayout: values.wallLayout,
    handrailStyle: values.handrailStyle,
    handrailWalls: values.handrailWalls,
    mirrorStyle: values.mirrorStyle,
    mirrorWall: values.mirrorWall,
    bumperRailCount: values.bumperRailCount,
    controlPanelSide: values.controlPanelSide,
    controlPanelStyle: values.controlPanelStyle,
    floorLabels: values.floorLabels,
    colorTemperatureKelvin: values.colorTemperatureKelvin,
    lightsOn: values.lightsOn,
    accessibilityStandard: values.accessibilityStandard,
  };
}
