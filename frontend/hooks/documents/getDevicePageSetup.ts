import { getLocales } from 'expo-localization';

import { getPageSetup } from '@/documents/pdf/pageSetup';
import type { PageSetup } from '@/types/documents';

export function getDevicePageSetup(): PageSetup {
  return getPageSetup(getLocales()[0].regionCode);
}
