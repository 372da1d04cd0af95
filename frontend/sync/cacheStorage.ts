import AsyncStorage from '@react-native-async-storage/async-storage';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import { z } from 'zod';

import { catalogSchema } from '@/services/catalogSchema';
import { projectSchema } from '@/services/schemas';
import type { Catalog, Project } from '@/types/api';
import { parseJson } from '@/utils/parseJson';

import { removeStorageKeys } from './storageKeys';

const STORAGE_KEY_PREFIX = 'cache/';

export interface CacheStorage<Data> {
  /** Resolves with undefined when the data is absent, incomplete or corrupt. */
  load(): Promise<Data | undefined>;
  save(data: Data): Promise<void>;
}

function getStorageKey(userId: string, name: string): string {
  return `${STORAGE_KEY_PREFIX}${userId}/v1/${name}`;
}

export function clearCacheStorage(): Promise<void> {
  return removeStorageKeys(STORAGE_KEY_PREFIX);
}

export function createCatalogStorage(userId: string): CacheStorage<Catalog> {
  const key = getStorageKey(userId, 'catalog');
  return {
    load: async () => parseJson(await AsyncStorage.getItem(key), catalogSchema),
    save: (catalog) => AsyncStorage.setItem(key, JSON.stringify(catalog)),
  };
}

/**
 * Stores each project under its own key, and their ids under another. A confirmed edit then writes one small
 * value, and no value approaches the 2 MB that Android can read.
 */
export function createProjectStorage(userId: string): CacheStorage<Project[]> {
  const idsKey = getStorageKey(userId, 'projectIds');
  const getProjectKey = (projectId: string): string => getStorageKey(userId, `projects/${projectId}`);
  // Undefined while the stored content is unknown, so that the next save writes everything.
  let storedProjects: Project[] | undefined;

  async function writeDifference(
    projects: Project[],
    previousProjects: Project[] | undefined,
  ): Promise<void> {
    const previousProjectsById = keyBy(previousProjects, 'id');
    const previousIds = previousProjects?.map(({ id }) => id);
    const ids = projects.map(({ id }) => id);
    const entries = projects
      .filter((project) => !isEqual(project, previousProjectsById[project.id]))
      .map((project): [string, string] => [getProjectKey(project.id), JSON.stringify(project)]);
    if (!isEqual(ids, previousIds)) {
      entries.push([idsKey, JSON.stringify(ids)]);
    }
    if (entries.length > 0) {
      await Promise.all([
        AsyncStorage.multiSet(entries),
        AsyncStorage.multiRemove(difference(previousIds, ids).map(getProjectKey)),
      ]);
    }
  }

  return {
    async load(): Promise<Project[] | undefined> {
      const ids = parseJson(await AsyncStorage.getItem(idsKey), z.array(z.string()));
      if (!ids) {
        return undefined;
      }
      const entries = await AsyncStorage.multiGet(ids.map(getProjectKey));
      const projects = entries.map(([, value]) => parseJson(value, projectSchema));
      storedProjects = projects.every((project) => project !== undefined) ? projects : undefined;
      return storedProjects;
    },

    async save(projects: Project[]): Promise<void> {
      const previousProjects = storedProjects;
      storedProjects = projects;
      try {
        await writeDifference(projects, previousProjects);
      } catch (error) {
        storedProjects = undefined;
        throw error;
      }
    },
  };
}
