import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { WALL_SIDES } from '@/domain/design/walls';
import { parseJson } from '@/utils/parseJson';

// The system returns an interrupted pick without its context, so its target is stored while a picker is open.

const pickTargetSchema = z.union([
  z.object({ projectId: z.string(), surface: z.literal('ceiling') }),
  z.object({ projectId: z.string(), surface: z.enum(['wall', 'floor']), walls: z.array(z.enum(WALL_SIDES)) }),
]);

/** What a photo is for: a ceiling print, or an own sample. */
export type PickTarget = z.infer<typeof pickTargetSchema>;

function getStorageKey(userId: string): string {
  return `imagePick/${userId}/v1`;
}

export function savePickTarget(userId: string, target: PickTarget): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(target));
}

export async function loadPickTarget(userId: string): Promise<PickTarget | undefined> {
  return parseJson(await AsyncStorage.getItem(getStorageKey(userId)), pickTargetSchema);
}

export function clearPickTarget(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
