import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import { COMPANY_FIELDS } from '@/domain/account/companyDetails';
import { maskPhoneNumber } from '@/domain/account/phoneNumbers';
import { resolveDesign } from '@/domain/design/resolveDesign';
import { isOwnMaterial } from '@/domain/materials/ownMaterials';
import { JOB_FIELDS } from '@/domain/projects/jobDetails';
import type { ProjectValues } from '@/domain/projects/projectFields';
import { pickDesignValues } from '@/domain/projects/projectRules';
import type { Catalog, User } from '@/types/api';
import type { ProjectChanges } from '@/types/design';
import type { DocumentContent } from '@/types/documentRecord';
import type { FilePurpose, OwnFile } from '@/types/files';
import type { RevisionContent } from '@/types/revisions';

type FrozenProject = RevisionContent['project'];

interface ContentSources extends Pick<DocumentContent, 'units' | 'accessibilityStandard'> {
  project: ProjectValues;
  catalog: Catalog;
  user: User;
}

const UNPRINTED_OPTION_FIELDS = ['sortOrder', 'category', 'priceBand', 'description'];

export function pickFrozenValues(
  project: ProjectValues,
  accessibilityStandard: FrozenProject['accessibilityStandard'],
): FrozenProject {
  return {
    ...pickDesignValues(project),
    ...pick(project, ['name', 'notes', ...JOB_FIELDS]),
    // Documents always show the lights on.
    lightsOn: true,
    accessibilityStandard,
  };
}

export function freezeContent(sources: ContentSources): RevisionContent {
  const { catalog, user, units } = sources;
  const project = pickFrozenValues(sources.project, sources.accessibilityStandard);
  const designValues = new Set<unknown>(Object.values(pickDesignValues(project)));
  return {
    project,
    options: sortBy(
      catalog.options.filter(({ id }) => designValues.has(id)),
      'id',
    ),
    doorFinishes: catalog.doorFinishes.filter(({ name }) => designValues.has(name)),
    company: pick(user, COMPANY_FIELDS),
    designer: { displayName: user.displayName, maskedPhone: maskPhoneNumber(user.phone) },
    units,
  };
}

export function resolveContent(content: RevisionContent): DocumentContent {
  const { project, company, designer, units } = content;
  return {
    projectName: project.name,
    notes: project.notes,
    design: resolveDesign(project, content),
    job: pick(project, JOB_FIELDS),
    accessibilityStandard: project.accessibilityStandard,
    company,
    designer,
    units,
  };
}

function omitUnprintedFields(content: RevisionContent): object {
  return {
    ...content,
    options: content.options.map((option) => omit(option, UNPRINTED_OPTION_FIELDS)),
    doorFinishes: content.doorFinishes.map((finish) => omit(finish, 'id', 'description')),
  };
}

export function isSamePrintedContent(first: RevisionContent, second: RevisionContent): boolean {
  return isEqual(omitUnprintedFields(first), omitUnprintedFields(second));
}

/** Returns the edit that gives a project the design of `content`. */
export function getRestoreChanges({ project }: RevisionContent): ProjectChanges {
  return omit(pickDesignValues(project), 'lightsOn', 'accessibilityStandard');
}

export function listContentFileIds({ project, options, doorFinishes, company }: RevisionContent): string[] {
  const entryFileIds = [...options, ...doorFinishes].flatMap((entry) => [
    entry.textureFileId,
    entry.thumbnailFileId,
  ]);
  return compact([project.ceilingUploadId, company.logoFileId, ...entryFileIds]);
}

export function listOwnFiles({ project, options, company }: RevisionContent): OwnFile[] {
  const listFiles = (purpose: FilePurpose, ids: (string | null)[]): OwnFile[] =>
    compact(ids).map((id) => ({ id, purpose }));
  const materialFileIds = options
    .filter(isOwnMaterial)
    .flatMap(({ textureFileId, thumbnailFileId }) => [textureFileId, thumbnailFileId]);
  return [
    ...listFiles('ceilingPrint', [project.ceilingUploadId]),
    ...listFiles('companyLogo', [company.logoFileId]),
    ...listFiles('materialTexture', materialFileIds),
  ];
}
