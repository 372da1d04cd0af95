import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import difference from 'lodash/difference';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileCache } from '@/adapters/storage/types';
import {
  type DraftContent,
  EMPTY_DRAFT,
  isDraftEmpty,
  type TicketDraft,
  ticketDraftSchema,
} from '@/domain/tickets/ticketDraft';
import { createErrorLogger } from '@/utils/logger';
import { parseJson } from '@/utils/parseJson';

type DraftsByName = Record<string, TicketDraft>;

/** One user's unsent messages. They outlast a restart and a sign-out. A reply is named by its ticket's id. */
export interface TicketDrafts {
  store: StoreApi<DraftsByName>;
  /** The drafts' images by DraftImage id. An image is deleted when it leaves its draft. */
  imageCache: FileCache;
  load(): Promise<void>;
  /** Returns the draft, which is created if there is none. */
  open(name: string): TicketDraft;
  update(name: string, changes: Partial<DraftContent>): void;
  /** Replaces the draft `name` by the draft `newName`, which has `content` and a new id. */
  replace(name: string, newName: string, content: DraftContent): void;
  remove(name: string): void;
}

const draftsSchema = z.record(z.string(), ticketDraftSchema);

function listImageIds(drafts: DraftsByName): string[] {
  return Object.values(drafts).flatMap(({ images }) => images.map(({ id }) => id));
}

export function createTicketDrafts(userId: string, imageCache: FileCache): TicketDrafts {
  const storageKey = `drafts/${userId}/v1`;
  const store = createStore<DraftsByName>(() => ({}));

  function saveChanges(drafts: DraftsByName, previousDrafts: DraftsByName): void {
    const removedImageIds = difference(listImageIds(previousDrafts), listImageIds(drafts));
    Promise.all([
      AsyncStorage.setItem(storageKey, JSON.stringify(omitBy(drafts, isDraftEmpty))),
      ...removedImageIds.map((imageId) => imageCache.remove(imageId)),
    ]).catch(createErrorLogger('Draft write'));
  }

  function updateDraft(name: string, changes: Partial<DraftContent>): TicketDraft {
    const draft = { ...(store.getState()[name] ?? { ...EMPTY_DRAFT, id: randomUUID() }), ...changes };
    store.setState({ [name]: draft });
    return draft;
  }

  store.subscribe(saveChanges);

  return {
    store,
    imageCache,
    open: (name) => store.getState()[name] ?? updateDraft(name, {}),
    update: updateDraft,
    replace: (name, newName, content) =>
      store.setState({ ...omit(store.getState(), name), [newName]: { ...content, id: randomUUID() } }, true),
    remove: (name) => store.setState(omit(store.getState(), name), true),

    async load(): Promise<void> {
      const storedText = await AsyncStorage.getItem(storageKey).catch(createErrorLogger('Draft read'));
      const drafts = parseJson(storedText, draftsSchema);
      if (drafts) {
        store.setState(drafts);
      }
    },
  };
}
