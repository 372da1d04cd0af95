import { randomUUID } from 'node:crypto';

import { freezeContent } from '@/domain/revisions/revisionContent';
import type { Project } from '@/types/api';
import type { Revision } from '@/types/revisions';

import { ALL_SURFACES, buildCatalog, buildProject, buildUser } from './factories';

/** Freezes a project that has all four surfaces. */
export function buildRevisionContent(
  values: Partial<Project> = {},
  { catalog = buildCatalog(), user = buildUser() } = {},
) {
  const project = buildProject({ ...ALL_SURFACES, ...values });
  return freezeContent({ project, catalog, user, units: 'millimeters', accessibilityStandard: 'en8170' });
}

export function buildRevision(overrides: Partial<Revision> = {}): Revision {
  return {
    id: randomUUID(),
    projectId: 'project-1',
    letter: 'A',
    reason: 'export',
    issueDate: '2026-03-04',
    changes: [],
    earlierRevisions: [],
    ticketId: null,
    content: buildRevisionContent(),
    ...overrides,
  };
}
