import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';

import { PROJECT_FIELDS } from '@/domain/projects/projectFields';
import snakeCase from 'lodash/snakeCase';

import openApi from '../../../../backend/openapi.json';

test("the field table equals the server's", () => {
  const serverFields = omit(openApi.components.schemas.ProjectEdit.properties, 'updatedAt');

  const fields = mapValues(PROJECT_FIELDS, ({ kind, group, defaultValue }, name) => ({
    kind,
    group: snakeCase(group ?? name),
    default: defaultValue,
  }));

  expect(fields).toEqual(mapValues(serverFields, 'x-project-field'));
});
