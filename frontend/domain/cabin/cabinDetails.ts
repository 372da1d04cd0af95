import {
  CONTROL_PANEL_SIDE_LABELS,
  formatLightColor,
  HANDRAIL_LABELS,
  MIRROR_LABELS,
} from '@/domain/design/designLabels';
import type { CabinDesign, LengthUnits } from '@/types/design';

import { formatCabinSize, formatDoorOpening } from './cabinSize';

export interface CabinDetail {
  label: string;
  value: string;
}

/** Lists the design values that are set in Cabin details rather than in a wizard step. */
export function listCabinDetails(design: CabinDesign, units: LengthUnits): CabinDetail[] {
  return [
    { label: 'Cabin size', value: formatCabinSize(design.size, units) },
    { label: 'Door opening', value: formatDoorOpening(design.size, units) },
    { label: 'Handrail', value: HANDRAIL_LABELS[design.handrailStyle] },
    { label: 'Mirror', value: MIRROR_LABELS[design.mirrorStyle] },
    { label: 'Control panel', value: CONTROL_PANEL_SIDE_LABELS[design.controlPanelSide] },
    { label: 'Light colour', value: formatLightColor(design.colorTemperatureKelvin) },
  ];
}
