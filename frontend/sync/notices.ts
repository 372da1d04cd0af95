import AsyncStorage from '@react-native-async-storage/async-storage';
import union from 'lodash/union';
import without from 'lodash/without';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createErrorLogger } from '@/utils/logger';
import { parseJson } from '@/utils/parseJson';

/** Messages about changes that were not saved. Each stays, across restarts, until the user dismisses it. */
export interface Notices {
  store: StoreApi<{ messages: string[] }>;
  load(): Promise<void>;
  add: (message: string) => void;
  dismiss: (message: string) => void;
}

export function createNotices(userId: string): Notices {
  const storageKey = `notices/${userId}/v1`;
  const store = createStore<{ messages: string[] }>(() => ({ messages: [] }));

  function saveMessages(messages: string[]): void {
    store.setState({ messages });
    AsyncStorage.setItem(storageKey, JSON.stringify(messages)).catch(createErrorLogger('Notice write'));
  }

  return {
    store,
    add: (message) => saveMessages(union(store.getState().messages, [message])),
    dismiss: (message) => saveMessages(without(store.getState().messages, message)),

    async load(): Promise<void> {
      const storedText = await AsyncStorage.getItem(storageKey).catch(createErrorLogger('Notice read'));
      store.setState({ messages: parseJson(storedText, z.array(z.string())) ?? [] });
    },
  };
}
