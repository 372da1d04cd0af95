import compact from 'lodash/compact';

import { resolveCabin } from '@/domain/cabinLayout/resolveCabin';
import type { BuildableCabin } from '@/domain/cabinLayout/types';
import { formatLightColor } from '@/domain/design/designLabels';
import { FITTING_PARTS } from '@/domain/design/designParts';
import { describeWalls } from '@/domain/design/walls';
import { listFittingChoices } from '@/domain/quotation/fittingChoices';
import { describeDoorArrangement, getWallLayoutLabel } from '@/domain/quotation/specifications';
import type { CabinDesign, LengthUnits } from '@/types/design';

import { formatCabinSize, formatDoorOpening } from './cabinSize';

export interface CabinDetail {
  label: string;
  value: string;
}

export interface CabinSetting extends CabinDetail {
  finish?: string;
  isDiscontinued?: boolean;
  /** The cabin lacks the setting's subject, and `value` says so. */
  isAbsent?: boolean;
}

export const SIZE_LABEL = 'Cabin size';

function buildOptionalSetting(
  label: string,
  value: string | null | undefined,
  absentValue = 'None',
): CabinSetting {
  return { label, value: value ?? absentValue, isAbsent: !value };
}

function listFittingSettings(cabin: BuildableCabin): CabinSetting[] {
  const choices = listFittingChoices(cabin);
  return FITTING_PARTS.map(({ id, label }) => {
    const choice = choices.find(({ part }) => part === id);
    if (!choice) {
      return buildOptionalSetting(label, null);
    }
    const { name, finish, isDiscontinued } = choice;
    return id === 'trim'
      ? { label, value: finish, isDiscontinued }
      : { label, value: name, finish: id === 'mirror' ? undefined : finish };
  });
}

/** Lists the values other than the surfaces, as they would be built. Every design has the same labels. */
export function listCabinSettings(design: CabinDesign, units: LengthUnits): CabinSetting[] {
  const cabin = resolveCabin(design);
  const { size, secondEntranceWall, wallLayout, floorLabels, colorTemperatureKelvin } = cabin;
  return [
    { label: SIZE_LABEL, value: formatCabinSize(size, units) },
    {
      label: 'Door opening',
      value: compact([formatDoorOpening(size, units), describeDoorArrangement(cabin)]).join(', '),
    },
    buildOptionalSetting('Second entrance', secondEntranceWall && describeWalls([secondEntranceWall])),
    buildOptionalSetting('Panel layout', getWallLayoutLabel(wallLayout), 'Standard'),
    ...listFittingSettings(cabin),
    buildOptionalSetting('Floor labels', floorLabels?.join(', '), 'Not given'),
    { label: 'Light colour', value: formatLightColor(colorTemperatureKelvin) },
  ];
}

/** Lists the settings that the cabin has, for a summary of one design. */
export function listCabinDetails(design: CabinDesign, units: LengthUnits): CabinDetail[] {
  return listCabinSettings(design, units)
    .filter(({ isAbsent }) => !isAbsent)
    .map(({ label, value }) => ({ label, value }));
}
