import AsyncStorage from '@react-native-async-storage/async-storage';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import { z } from 'zod';

import { catalogSchema } from '@/services/catalogSchema';
import { revisionListSchema } from '@/services/revisions';
import { projectSchema } from '@/services/schemas';
import type { Catalog, Project } from '@/types/api';
import type { RevisionList } from '@/types/revisions';
import { parseJson } from '@/utils/parseJson';

import { removeStorageKeys } from './storageKeys';

const STORAGE_KEY_PREFIX = 'cache/';

export interface CachedProjectList {
  projects: Project[];
  /** The server's version of exactly these projects, if it is known. */
  version: string | null;
}

export interface CacheStorage<Data> {
  /** Resolves with undefined when the data is absent, incomplete or corrupt. */
  load(): Promise<Data | undefined>;
  save(data: Data): Promise<void>;
}

function getStorageKey(userId: string, name: string): string {
  return `${STORAGE_KEY_PREFIX}${userId}/v1/${name}`;
}

/** Without `userId`, clears every user's cache. */
export function clearCacheStorage(userId?: string): Promise<void> {
  return removeStorageKeys(userId ? getStorageKey(userId, '') : STORAGE_KEY_PREFIX);
}

function createJsonStorage<Data>(key: string, schema: z.ZodType<Data>): CacheStorage<Data> {
  return {
    load: async () => parseJson(await AsyncStorage.getItem(key), schema),
    save: (data) => AsyncStorage.setItem(key, JSON.stringify(data)),
  };
}

export function createCatalogStorage(userId: string): CacheStorage<Catalog> {
  return createJsonStorage(getStorageKey(userId, 'catalog'), catalogSchema);
}

export function createRevisionStorage(userId: string): CacheStorage<RevisionList[]> {
  return createJsonStorage(getStorageKey(userId, 'revisions'), z.array(revisionListSchema));
}

/**
 * Stores each project under its own key, and their ids under another. A confirmed edit then writes one small
 * value, and no value approaches the 2 MB that Android can read.
 */
export function createProjectStorage(userId: string): CacheStorage<CachedProjectList> {
  const idsKey = getStorageKey(userId, 'projectIds');
  const versionKey = getStorageKey(userId, 'projectListVersion');
  const getProjectKey = (projectId: string): string => getStorageKey(userId, `projects/${projectId}`);
  // Undefined while the stored content is unknown, so that the next save writes everything.
  let storedList: CachedProjectList | undefined;

  async function writeDifference(
    { projects, version }: CachedProjectList,
    previousList: CachedProjectList | undefined,
  ): Promise<void> {
    const previousProjectsById = keyBy(previousList?.projects, 'id');
    const previousIds = previousList?.projects.map(({ id }) => id);
    const ids = projects.map(({ id }) => id);
    const entries = projects
      .filter((project) => !isEqual(project, previousProjectsById[project.id]))
      .map((project): [string, string] => [getProjectKey(project.id), JSON.stringify(project)]);
    if (!isEqual(ids, previousIds)) {
      entries.push([idsKey, JSON.stringify(ids)]);
    }
    if (version !== previousList?.version) {
      entries.push([versionKey, JSON.stringify(version)]);
    }
    if (entries.length > 0) {
      await Promise.all([
        AsyncStorage.multiSet(entries),
        AsyncStorage.multiRemove(difference(previousIds, ids).map(getProjectKey)),
      ]);
    }
  }

  return {
    async load(): Promise<CachedProjectList | undefined> {
      const ids = parseJson(await AsyncStorage.getItem(idsKey), z.array(z.string()));
      if (!ids) {
        return undefined;
      }
      const version = parseJson(await AsyncStorage.getItem(versionKey), z.string()) ?? null;
      const entries = await AsyncStorage.multiGet(ids.map(getProjectKey));
      const projects = entries.map(([, value]) => parseJson(value, projectSchema));
      storedList = projects.every((project) => project !== undefined) ? { projects, version } : undefined;
      return storedList;
    },

    async save(list: CachedProjectList): Promise<void> {
      const previousList = storedList;
      storedList = undefined;
      await writeDifference(list, previousList);
      storedList = list;
    },
  };
}
