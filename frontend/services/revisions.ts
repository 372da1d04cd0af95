import type { AxiosInstance } from 'axios';
import omit from 'lodash/omit';
import { z } from 'zod';

import { EMPTY_COMPANY } from '@/domain/account/companyDetails';
import { DEFAULT_PROJECT_VALUES, PROJECT_FIELD_SCHEMAS } from '@/domain/projects/projectFields';
import { pickFrozenValues } from '@/domain/revisions/revisionContent';
import type { Revision, RevisionList } from '@/types/revisions';

import { doorFinishSchema, optionSchema } from './catalogSchema';
import { parseResponse } from './schemas';

// An export waits for this request, and continues without it.
const LIST_TIMEOUT_MS = 5000;

// A field added after the revision was frozen has its default. A value that this version cannot display is
// refused, since a document must not print a substitute.
const frozenProjectSchema = z
  .object(PROJECT_FIELD_SCHEMAS)
  .partial()
  .transform((values) => {
    const project = { ...DEFAULT_PROJECT_VALUES, ...values };
    return pickFrozenValues(project, project.accessibilityStandard ?? 'en8170');
  });

const noteSchema = z.object({ letter: z.string(), issueDate: z.iso.date(), changes: z.array(z.string()) });

const entrySchema = noteSchema.extend({
  id: z.string(),
  projectId: z.string(),
  reason: z.enum(['export', 'quoteRequest']).catch('export'),
  ticketId: z.string().nullable(),
});

export const revisionSchema: z.ZodType<Revision> = entrySchema.extend({
  earlierRevisions: z.array(noteSchema),
  content: z.object({
    project: frozenProjectSchema,
    options: z.array(optionSchema),
    doorFinishes: z.array(doorFinishSchema),
    company: z.looseObject({}).transform((company) => ({ ...EMPTY_COMPANY, ...company })),
    designer: z.object({ displayName: z.string().nullable(), maskedPhone: z.string() }),
    units: z.enum(['millimeters', 'inches']),
  }),
});

export const revisionListSchema: z.ZodType<RevisionList> = z.object({
  items: z.array(entrySchema),
  latest: revisionSchema.nullable().catch(null),
  openTicketId: z.string().nullable(),
});

export async function fetchRevisionList(client: AxiosInstance, projectId: string): Promise<RevisionList> {
  const response = await client.get(`/projects/${projectId}/revisions`, { timeout: LIST_TIMEOUT_MS });
  return parseResponse(response, revisionListSchema);
}

/** Resolves with null for a revision that only a newer version of the app can display. */
export async function fetchRevision(client: AxiosInstance, revisionId: string): Promise<Revision | null> {
  const schema = z.union([revisionSchema, entrySchema.transform(() => null)]);
  return parseResponse(await client.get(`/revisions/${revisionId}`), schema);
}

export async function createRevision(client: AxiosInstance, revision: Revision): Promise<Revision> {
  // A finish from the first release's cache has an empty id, which the server refuses.
  const doorFinishes = revision.content.doorFinishes.map((finish) =>
    finish.id ? finish : omit(finish, 'id'),
  );
  const body = { ...omit(revision, 'projectId', 'ticketId'), content: { ...revision.content, doorFinishes } };
  return parseResponse(await client.post(`/projects/${revision.projectId}/revisions`, body), revisionSchema);
}
