import type { ReactNode } from 'react';

import type { PhotoMarking } from '@/hooks/textures/usePhotoMarking';

import { CornerStep } from './CornerStep';
import { PhotoPrompt } from './PhotoPrompt';

/** Asks for a photo, then for the sample's corners. It fills a screen below the header, and has a footer. */
export function PhotoStep({ marking }: { marking: PhotoMarking }): ReactNode {
  return marking.photo ? (
    <CornerStep marking={marking} photo={marking.photo} />
  ) : (
    <PhotoPrompt onPicked={marking.choosePhoto} />
  );
}
