import { useState } from 'react';

import type { Point } from '@/domain/cabinLayout/shapes';
import { listPartChoices } from '@/domain/quotation/partChoices';
import type { PickedPart } from '@/scene/picking/pickPart';
import type { CabinDesign, CameraPreset } from '@/types/design';

import type { PartSelection } from './PartCallout';

interface VisualizerView {
  camera: { preset: CameraPreset; resetKey: number };
  isDoorOpen: boolean;
  /** The tapped part. It is cleared when the camera moves, because its outline is in screen coordinates. */
  selection: PartSelection | null;
  hasUsedGesture: boolean;
  moveCamera: (preset: CameraPreset) => void;
  toggleDoors: () => void;
  selectPart: (pickedPart: PickedPart | null, point: Point) => void;
  clearSelection: () => void;
}

export function useVisualizerView(
  design: CabinDesign | undefined,
  initialPreset: CameraPreset,
): VisualizerView {
  const [camera, setCamera] = useState({ preset: initialPreset, resetKey: 0 });
  const [isDoorOpen, setIsDoorOpen] = useState(false);
  const [tap, setTap] = useState<(PickedPart & { point: Point }) | null>(null);
  const [hasUsedGesture, setHasUsedGesture] = useState(false);
  const choice = design && tap && listPartChoices(design).find(({ part }) => part === tap.part);

  function moveCamera(preset: CameraPreset): void {
    setCamera({ preset, resetKey: camera.resetKey + 1 });
    setTap(null);
  }

  function toggleDoors(): void {
    setIsDoorOpen(!isDoorOpen);
    if (camera.preset === 'standing') {
      moveCamera('standing');
    } else if (camera.preset !== 'entrance') {
      // The other presets look through the hidden front wall, so they do not show the doors.
      moveCamera('entrance');
    }
  }

  function selectPart(pickedPart: PickedPart | null, point: Point): void {
    setHasUsedGesture(true);
    setTap(pickedPart && pickedPart.part !== tap?.part ? { ...pickedPart, point } : null);
  }

  function clearSelection(): void {
    setHasUsedGesture(true);
    setTap(null);
  }

  const selection = tap && choice ? { ...tap, choice } : null;
  return {
    camera,
    isDoorOpen,
    selection,
    hasUsedGesture,
    moveCamera,
    toggleDoors,
    selectPart,
    clearSelection,
  };
}
