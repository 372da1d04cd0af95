import omit from 'lodash/omit';

import { SIZE_FIELDS } from '@/domain/cabin/cabinSize';
import { DEFAULT_DESIGN_VALUES } from '@/domain/projects/projectRules';
import type { ProjectTemplate } from '@/types/api';
import type { DesignValues } from '@/types/design';

/** The values that the building decides, and the settings that are not part of a look. */
const KEPT_FIELDS = [
  ...SIZE_FIELDS,
  'doorPosition',
  'doorHand',
  'secondEntranceWall',
  'controlPanelSide',
  'floorLabels',
  'accessibilityStandard',
  'lightsOn',
] as const;

/** Returns the edit that gives a project the finishes and fittings of `template`. */
export function getTemplateChanges(template: ProjectTemplate): Partial<DesignValues> {
  return omit({ ...DEFAULT_DESIGN_VALUES, ...template.design }, KEPT_FIELDS);
}
