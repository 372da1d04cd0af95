import type { Vector3 } from 'three';

import type { ScaleFigure } from '@/types/design';

import { createPartSet } from '../parts/partSet';
import type { SceneGraph } from '../sceneGraph';
import type { SceneState } from '../sceneState';
import { placeFigure, type PlacedFigure } from './placeFigure';

/** From a nearer eye, the figure would fill the view or be cut by the near plane. */
const MIN_HEAD_DISTANCE_METERS = 0.6;

interface FigureLayer {
  setState(state: SceneState): void;
  setFigure(figure: ScaleFigure | undefined): void;
  isVisibleFrom(eyePosition: Vector3): boolean;
}

/** Keeps the figure in meshes of its own, so that showing it rebuilds none of the cabin's. */
export function createFigureLayer({ root, materials }: SceneGraph): FigureLayer {
  const parts = createPartSet(root, materials);
  let state: SceneState | undefined;
  let figure: ScaleFigure | undefined;
  let placedFigure: PlacedFigure | null = null;

  function updateParts(): void {
    placedFigure = figure && state ? placeFigure(figure, state) : null;
    parts.update(placedFigure?.parts ?? []);
  }

  return {
    setState(nextState): void {
      state = nextState;
      if (figure) {
        updateParts();
      }
    },
    setFigure(nextFigure): void {
      if (nextFigure !== figure) {
        figure = nextFigure;
        updateParts();
      }
    },
    isVisibleFrom: (eyePosition) =>
      placedFigure !== null && placedFigure.headPosition.distanceTo(eyePosition) > MIN_HEAD_DISTANCE_METERS,
  };
}
