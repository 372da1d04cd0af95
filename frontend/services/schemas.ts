import type { AxiosResponse } from 'axios';
import { z } from 'zod';

import { parseProject } from '@/domain/projects/projectValues';
import type { AuthSession, Project, User } from '@/types/api';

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

export const projectSchema: z.ZodType<Project> = z
  .looseObject({
    id: z.string(),
    ownerId: z.string(),
    name: z.string(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    groupTimestamps: z.record(z.string(), z.string()).default({}),
    revisionCount: z.number().default(0),
    // Present in the cache only. An updated app may recognize these values, so they are parsed again.
    unrecognizedValues: z.record(z.string(), z.unknown()).optional(),
  })
  .transform(
    ({ id, ownerId, createdAt, updatedAt, groupTimestamps, revisionCount, unrecognizedValues, ...values }) =>
      parseProject(
        { id, ownerId, createdAt, updatedAt, groupTimestamps, revisionCount },
        { ...values, ...unrecognizedValues },
      ),
  );

export function parseResponse<Body>(response: AxiosResponse, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(response.data);
  if (!result.success) {
    throw createUnexpectedResponseError(response);
  }
  return result.data;
}
