import type { Catalog, CatalogOption } from '@/types/api';
import type { CabinDesign, CabinSize, DesignValues } from '@/types/design';

export function pickCabinSize(values: CabinSize): CabinSize {
  const { cabinWidthMm, cabinDepthMm, cabinHeightMm, doorWidthMm, doorHeightMm } = values;
  return { cabinWidthMm, cabinDepthMm, cabinHeightMm, doorWidthMm, doorHeightMm };
}

/** Resolves option ids and the door finish name against `catalog`, retired options included. */
export function resolveDesign(values: DesignValues, catalog: Catalog): CabinDesign {
  const findOption = (optionId: string | null): CatalogOption | null =>
    catalog.options.find((option) => option.id === optionId) ?? null;

  return {
    size: pickCabinSize(values),
    door: findOption(values.doorOptionId),
    doorFinish: catalog.doorFinishes.find((finish) => finish.name === values.doorFinish) ?? null,
    wall: findOption(values.wallOptionId),
    rearWall: findOption(values.rearWallOptionId ?? values.wallOptionId),
    ceiling: findOption(values.ceilingOptionId),
    print: values.ceilingUploadId
      ? { fileId: values.ceilingUploadId, transform: values.printTransform }
      : null,
    floor: findOption(values.floorOptionId),
    handrailStyle: values.handrailStyle,
    mirrorStyle: values.mirrorStyle,
    controlPanelSide: values.controlPanelSide,
    colorTemperatureKelvin: values.colorTemperatureKelvin,
    lightsOn: values.lightsOn,
  };
}
