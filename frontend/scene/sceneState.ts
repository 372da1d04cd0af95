import type { Box3 } from 'three';

import { computeCabinLayout } from '@/domain/cabinLayout/computeCabinLayout';
import type { CabinLayout } from '@/domain/cabinLayout/types';
import type { CabinDesign } from '@/types/design';

import type { RoomName } from './lighting/room';
import { computeRoomPlacements, type RoomPlacements } from './parts/placements';
import { computeCabinBounds, computeLandingBounds } from './roomBounds';

/** A design and the dimensions derived from it. */
export interface SceneState {
  design: CabinDesign;
  layout: CabinLayout;
  bounds: Record<RoomName, Box3>;
  placements: RoomPlacements;
}

export function createSceneState(design: CabinDesign): SceneState {
  const bounds = {
    cabin: computeCabinBounds(design.size),
    landing: computeLandingBounds(design.size, design.doorPosition),
  };
  return {
    design,
    layout: computeCabinLayout(design),
    bounds,
    placements: computeRoomPlacements(bounds.cabin),
  };
}
