import pick from 'lodash/pick';

import type { Catalog, CatalogOption, ProjectTemplate } from '@/types/api';
import type { DesignValues } from '@/types/design';

const OPTION_FIELDS = [
  'doorOptionId',
  'wallOptionId',
  'rearWallOptionId',
  'ceilingOptionId',
  'floorOptionId',
] as const;

export function pickTemplateValues(template: ProjectTemplate): Partial<DesignValues> {
  return pick(template, [...OPTION_FIELDS, 'doorFinish']);
}

/** Lists the templates whose options and door finish can all still be chosen. */
export function listAvailableTemplates(catalog: Catalog): ProjectTemplate[] {
  const findActiveOption = (optionId: string): CatalogOption | undefined =>
    catalog.options.find((option) => option.id === optionId && option.active);

  return catalog.templates.filter((template) => {
    const optionIds = OPTION_FIELDS.map((field) => template[field]).filter((optionId) => optionId !== null);
    const isFinishOffered = findActiveOption(template.doorOptionId)?.finishes.includes(template.doorFinish);
    return isFinishOffered && optionIds.every(findActiveOption);
  });
}
