import type { AxiosResponse } from 'axios';
import { z } from 'zod';

import { parseProject } from '@/domain/projects/projectValues';
import type { AuthSession, Project } from '@/types/api';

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

export const authSessionSchema = createResourceSchema<AuthSession>({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: z.object({ id: z.string(), phone: z.string() }),
});

const timestampSchema = z.iso.datetime({ offset: true });

export const projectSchema: z.ZodType<Project> = z
  .looseObject({
    id: z.string(),
    ownerId: z.string(),
    name: z.string(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    // Present in the cache only. An updated app may recognize these values, so they are parsed again.
    unrecognizedValues: z.record(z.string(), z.unknown()).optional(),
  })
  .transform(({ id, ownerId, createdAt, updatedAt, unrecognizedValues, ...values }) =>
    parseProject({ id, ownerId, createdAt, updatedAt }, { ...values, ...unrecognizedValues }),
  );

export function parseResponse<Body>(response: AxiosResponse, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(response.data);
  if (!result.success) {
    throw createUnexpectedResponseError(response);
  }
  return result.data;
}
