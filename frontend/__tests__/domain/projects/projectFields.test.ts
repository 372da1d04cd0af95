import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import snakeCase from 'lodash/snakeCase';

import { PROJECT_FIELDS } from '@/domain/projects/projectFields';

import openApi from '../../../../backend/openapi.json';

const serverFields = omit(openApi.components.schemas.ProjectEdit.properties, 'updatedAt');

test("the field table equals the server's", () => {
  const fields = mapValues(PROJECT_FIELDS, ({ kind, group, defaultValue }, name) => ({
    kind,
    group: snakeCase(group ?? name),
    default: defaultValue,
  }));

  expect(fields).toEqual(mapValues(serverFields, 'x-project-field'));
});

test("every enum member of the server's is recognized", () => {
  const unrecognizedMembers = Object.entries(serverFields).flatMap(([name, { enum: members = [] }]) =>
    members.filter((member) => !PROJECT_FIELDS[name].schema.safeParse(member).success),
  );

  expect(unrecognizedMembers).toEqual([]);
});
