import memoize from 'lodash/memoize';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';

import { expandToGroups } from '@/domain/projects/projectFields';

import openApi from '../../../backend/openapi.json';

const PROJECT_WRITE_PATTERN = /^(POST \/projects$|PATCH \/projects\/)/;

/** Omits the UUID format, because tests use readable ids. */
const getBodySchema = memoize((jsonSchema) => {
  const text = JSON.stringify({ ...jsonSchema, $defs: openApi.components.schemas }, (key, value) =>
    key === 'format' && value === 'uuid' ? undefined : value,
  );
  return z.fromJSONSchema(JSON.parse(text.replaceAll('#/components/schemas/', '#/$defs/')));
});

function findOperation(route: string) {
  // Flask answers HEAD on every GET route.
  const [method, path] = route.replace(/^HEAD/, 'GET').split(' ');
  const pattern = Object.keys(openApi.paths).find((candidate) =>
    new RegExp(`^${candidate.replace(/{\w+}/g, '[^/]+')}$`).test(path),
  );
  return (openApi.paths[path] ?? openApi.paths[pattern])?.[method.toLowerCase()];
}

/** The rules of schemas/projects.py that relate several fields, which OpenAPI does not describe. */
function listProjectViolations(values): string[] {
  const sizeFieldCount = expandToGroups(['cabinWidthMm']).filter((name) => name in values).length;
  const violations = {
    'a size needs all five dimensions': sizeFieldCount > 0 && sizeFieldCount < 5,
    'the door is too wide': values.doorWidthMm > values.cabinWidthMm - 100,
    'the door is too high': values.doorHeightMm > values.cabinHeightMm - 100,
    'doorFinish needs the field doorOptionId': 'doorFinish' in values && !('doorOptionId' in values),
    'a finish needs a door': values.doorFinish && !values.doorOptionId,
    'a print excludes a ceiling option': values.ceilingUploadId && values.ceilingOptionId,
    'printTransform needs a print': values.printTransform && !values.ceilingUploadId,
  };
  return Object.keys(pickBy(violations));
}

/** Lists the ways in which a request differs from the server's OpenAPI description. */
export function listContractViolations({ route, query, body }): string[] {
  const operation = findOperation(route);
  if (!operation) {
    return [`${route}: unknown route`];
  }
  const unknownParameters = Object.keys(query).filter(
    (key) => !operation.parameters?.some(({ name }) => name === key),
  );
  const jsonSchema = operation.requestBody?.content['application/json']?.schema;
  const issues = (jsonSchema && getBodySchema(jsonSchema).safeParse(body).error?.issues) ?? [];
  return [
    ...unknownParameters.map((name) => `unknown parameter ${name}`),
    ...issues.map(({ path, message }) => `${path.join('.')}: ${message}`),
    ...(PROJECT_WRITE_PATTERN.test(route) ? listProjectViolations(body) : []),
  ].map((violation) => `${route}: ${violation}`);
}
