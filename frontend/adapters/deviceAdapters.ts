import { Appearance } from 'react-native';

import { deviceDocuments } from './documents/deviceDocuments';
import { deviceGraphics } from './graphics/deviceGraphics';
import { addSnapshotInlining } from './graphics/snapshotInlining';
import { deviceImages } from './images/deviceImages';
import { deviceStorage } from './storage/deviceStorage';
import type { Adapters } from './types';

export const deviceAdapters: Adapters = {
  storage: deviceStorage,
  graphics: addSnapshotInlining(deviceGraphics),
  images: deviceImages,
  documents: deviceDocuments,
  appearance: Appearance,
};
