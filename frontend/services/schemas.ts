import type { AxiosResponse } from 'axios';
import { z } from 'zod';

import type { AuthSession, Catalog, Project } from '@/types/api';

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

export const projectSchema = createResourceSchema<Project>({
  id: z.string(),
  name: z.string(),
  cabinWidthMm: z.number(),
  createdAt: z.iso.datetime({ offset: true }),
  updatedAt: z.iso.datetime({ offset: true }),
});

export const catalogSchema = createResourceSchema<Catalog>({
  revision: z.number(),
  options: z.array(z.object({ id: z.string(), finishes: z.array(z.string()) })),
  doorFinishes: z.array(z.object({ name: z.string() })),
  templates: z.array(z.object({ id: z.string() })),
});

export function parseResponse<Body>(response: AxiosResponse, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(response.data);
  if (!result.success) {
    throw createUnexpectedResponseError(response);
  }
  return result.data;
}
