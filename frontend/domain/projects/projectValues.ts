import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';

import type { Project } from '@/types/api';

import {
  DEFAULT_PROJECT_VALUES,
  type EditableProject,
  expandToGroups,
  listAssignedFields,
  PROJECT_FIELDS,
  type ProjectFieldName,
  type ProjectValues,
} from './projectFields';

/**
 * Returns `project` with `values` parsed and assigned. A value that its field's schema refuses, such as an enum
 * member of a newer server, is displayed as the field's default and kept in `unrecognizedValues`.
 */
export function assignProjectValues(project: Project, values: Record<string, unknown>): Project {
  const { unrecognizedValues: previousUnrecognizedValues, ...displayedProject } = project;
  const unrecognizedValues = { ...previousUnrecognizedValues };
  const parsedValues: Record<string, unknown> = {};

  for (const name of listAssignedFields(values)) {
    const { schema, defaultValue } = PROJECT_FIELDS[name];
    const result = schema.safeParse(values[name]);
    if (result.success) {
      parsedValues[name] = result.data;
      delete unrecognizedValues[name];
    } else {
      parsedValues[name] = defaultValue;
      unrecognizedValues[name] = values[name];
    }
  }
  return {
    ...displayedProject,
    ...parsedValues,
    ...(!isEmpty(unrecognizedValues) && { unrecognizedValues }),
  };
}

/** Returns a project with `values` parsed, and with the default of each field that `values` lacks. */
export function parseProject(
  identity: Omit<Project, ProjectFieldName>,
  values: Record<string, unknown>,
): Project {
  return assignProjectValues({ ...DEFAULT_PROJECT_VALUES, ...identity }, values);
}

/** Returns the values as the server stores them. Any value that is copied into a request must come from here. */
export function getStoredValues(project: EditableProject): ProjectValues {
  return { ...project, ...project.unrecognizedValues };
}

/** Adds the default of each field that `values` lacks from a group, since the server accepts whole groups only. */
export function completeGroups<Values extends Partial<ProjectValues>>(values: Values): Values {
  return { ...pick(DEFAULT_PROJECT_VALUES, expandToGroups(listAssignedFields(values))), ...values };
}
