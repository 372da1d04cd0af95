import type { Appearance } from 'react-native';

import type { DocumentsAdapter } from './documents/types';
import type { GraphicsAdapter } from './graphics/types';
import type { ImagesAdapter } from './images/types';
import type { StorageAdapter } from './storage/types';

/** The device APIs that the entry point passes to the app. */
export interface Adapters {
  storage: StorageAdapter;
  graphics: GraphicsAdapter;
  images: ImagesAdapter;
  documents: DocumentsAdapter;
  appearance: Pick<typeof Appearance, 'setColorScheme'>;
}
