import noop from 'lodash/noop';

import type { Adapters } from '@/adapters/types';

import { browserDocuments } from './browserDocuments';
import { browserGraphics } from './browserGraphics';
import { browserImages } from './browserImages';
import { browserStorage } from './browserStorage';

export const browserAdapters: Adapters = {
  storage: browserStorage,
  graphics: browserGraphics,
  images: browserImages,
  documents: browserDocuments,
  appearance: { setColorScheme: noop },
};
