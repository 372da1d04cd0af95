import { z } from 'zod';

import { resolveDesign } from '@/domain/design/resolveDesign';
import { listSurfaceChoices } from '@/domain/quotation/surfaceChoices';
import type { Catalog, Project, ProjectTemplate } from '@/types/api';
import type { CabinDesign } from '@/types/design';
import { formatList } from '@/utils/formatList';

import { nameSchema } from './catalogFields';

export interface TemplateValues {
  projectId: string;
  name: string;
}

export function listOptionTemplates(catalog: Catalog, optionId: string): ProjectTemplate[] {
  return catalog.templates.filter(({ design }) => Object.values(design).includes(optionId));
}

export function listFinishTemplates(catalog: Catalog, finishName: string): ProjectTemplate[] {
  return catalog.templates.filter(({ design }) =>
    [design.doorFinish, design.trimFinish].includes(finishName),
  );
}

/** For example "the templates “Hotel” and “Clinic”". */
export function describeTemplates(templates: ProjectTemplate[]): string {
  const names = formatList(templates.map(({ name }) => `“${name}”`));
  return `the ${templates.length === 1 ? 'template' : 'templates'} ${names}`;
}

/** Returns the reason why other designers could not use `design`, if there is one. */
function findTemplateError(design: CabinDesign): string | undefined {
  for (const { label, name, isSelected, isCustomPrint, isOwnSample, isDiscontinued } of listSurfaceChoices(
    design,
  )) {
    if (!isSelected) {
      return `${label}: nothing is chosen yet. Finish the project first.`;
    }
    if (isCustomPrint || isOwnSample) {
      return `${label}: “${name}” is private. Choose a catalogue option instead.`;
    }
    if (isDiscontinued) {
      return `${label}: this choice is discontinued. Choose another first.`;
    }
  }
  return design.trimFinish?.active === false
    ? 'The trim finish is discontinued. Choose another first.'
    : undefined;
}

export function createTemplateSchema(
  catalog: Catalog,
  projects: Project[],
): z.ZodType<TemplateValues, TemplateValues> {
  return z.object({
    projectId: z.string().superRefine((projectId, context) => {
      const project = projects.find(({ id }) => id === projectId);
      const message = project ? findTemplateError(resolveDesign(project, catalog)) : 'Choose a project.';
      if (message) {
        context.addIssue(message);
      }
    }),
    name: nameSchema,
  });
}
