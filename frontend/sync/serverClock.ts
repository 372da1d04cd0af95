import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { createErrorLogger } from '@/utils/logger';
import { parseJson } from '@/utils/parseJson';

const STORAGE_KEY = 'clockOffsetMs/v1';
// The Date header has a resolution of one second and arrives after the network's latency.
const TOLERANCE_MS = 5000;

export interface ServerClock {
  load(): Promise<void>;
  getTimeMs(): number;
}

/**
 * Estimates the server's time from the Date header of `apiClient`'s responses. Edits merge by timestamp, so
 * a phone with a wrong clock would otherwise always win or always lose against another phone.
 */
export function createServerClock(apiClient: AxiosInstance): ServerClock {
  let offsetMs = 0;

  function recordServerTime(serverTimeMs: number): void {
    const measuredOffsetMs = serverTimeMs - Date.now();
    if (Math.abs(measuredOffsetMs - offsetMs) > TOLERANCE_MS) {
      offsetMs = Math.abs(measuredOffsetMs) > TOLERANCE_MS ? measuredOffsetMs : 0;
      AsyncStorage.setItem(STORAGE_KEY, String(offsetMs)).catch(createErrorLogger('Clock offset write'));
    }
  }

  apiClient.interceptors.response.use((response) => {
    // The HTTP cache can answer a file's HEAD request with the date of the original download.
    if (response.headers.date && response.config.method !== 'head') {
      recordServerTime(Date.parse(response.headers.date));
    }
    return response;
  });

  return {
    async load(): Promise<void> {
      offsetMs =
        parseJson(
          await AsyncStorage.getItem(STORAGE_KEY).catch(createErrorLogger('Clock offset read')),
          z.int(),
        ) ?? 0;
    },
    getTimeMs: () => Date.now() + offsetMs,
  };
}
