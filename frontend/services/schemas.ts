import type { AxiosResponse } from 'axios';
import { z } from 'zod';

import { PROJECT_FIELD_SCHEMAS } from '@/domain/projects/projectFields';
import { parseProject } from '@/domain/projects/projectValues';
import type { AuthSession, Project, User } from '@/types/api';
import { logError } from '@/utils/logger';

import { createUnexpectedResponseError } from './httpClient';

/**
 * Returns a schema for a generated API type that checks only `identifyingFields`: enough to distinguish the
 * resource from corrupt storage or another host's response, without restating the contract.
 */
export function createResourceSchema<Resource>(
  identifyingFields: { [Field in keyof Resource]?: z.ZodType } & z.ZodRawShape,
): z.ZodType<Resource> {
  const fieldsSchema = z.object(identifyingFields);
  return z.custom<Resource>((value) => fieldsSchema.safeParse(value).success);
}

const timestampSchema = z.iso.datetime({ offset: true });

/** Also reads a session that an earlier release stored, so every later field needs a default. */
export const userSchema: z.ZodType<User> = z.object({
  id: z.string(),
  authSubject: z.string(),
  phone: z.string(),
  displayName: z.string().nullable(),
  companyName: z.string().default(''),
  companyEmail: z.string().default(''),
  companyPhone: z.string().default(''),
  companyAddress: z.string().default(''),
  logoFileId: z.string().nullable().default(null),
  isStaff: z.boolean(),
  createdAt: timestampSchema,
});

export const authSessionSchema: z.ZodType<AuthSession> = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});

const projectIdentitySchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  groupTimestamps: z.record(z.string(), z.string()).default({}),
  revisionCount: z.number().default(0),
});

/** A project that needs no default and no fallback. */
const completeProjectSchema = projectIdentitySchema.extend({
  ...PROJECT_FIELD_SCHEMAS,
  unrecognizedValues: z.never().optional(),
});

/** A project from an earlier version's cache, or with a newer server's values. */
const otherVersionProjectSchema = projectIdentitySchema
  .extend({
    name: z.string(),
    // Present in the cache only. An updated app may recognize these values, so they are parsed again.
    unrecognizedValues: z.record(z.string(), z.unknown()).optional(),
  })
  .loose()
  .transform((values) =>
    parseProject(projectIdentitySchema.parse(values), { ...values, ...values.unrecognizedValues }),
  );

// The second schema alone gives the same results, but is several times slower, and a start parses every project.
export const projectSchema: z.ZodType<Project> = z.union([completeProjectSchema, otherVersionProjectSchema]);

export function parseResponse<Body>(response: AxiosResponse, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(response.data);
  if (!result.success) {
    logError('Response parsing', result.error);
    throw createUnexpectedResponseError(response);
  }
  return result.data;
}
