import { type RefObject, useRef, useState } from 'react';

import type { CabinViewHandle } from '@/components/cabin/CabinView';
import type { Point } from '@/domain/cabinLayout/shapes';
import { listPartChoices } from '@/domain/quotation/partChoices';
import type { PickedPart } from '@/scene/picking/pickPart';
import type { CabinDesign, CameraPreset } from '@/types/design';

import type { PartSelection } from './PartCallout';

interface VisualizerView {
  cabinRef: RefObject<CabinViewHandle | null>;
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
  const cabinRef = useRef<CabinViewHandle>(null);
  const [camera, setCamera] = useState({ preset: initialPreset, resetKey: 0 });
  const [isDoorOpen, setIsDoorOpen] = useState(false);
  const [tap, setTap] = useState<(PickedPart & { point: Point }) | null>(null);
  const [hasUsedGesture, setHasUsedGesture] = useState(false);
  const choice = design && tap && listPartChoices(design).find(({ part }) => part === tap.part);

  function moveCamera(preset: CameraPreset): void {
    setCamera({ preset, resetKey: camera.resetKey + 1 });
    setTap(null);
  }

  function isFacingDoors(): boolean {
    const yawRadians = cabinRef.current?.getViewpoint()?.pose.yawRadians ?? 0;
    return camera.preset === 'standing' ? Math.cos(yawRadians) < -Math.SQRT1_2 : camera.preset === 'entrance';
  }

  function toggleDoors(): void {
    setIsDoorOpen(!isDoorOpen);
    setTap(null);
    if (!isFacingDoors()) {
      moveCamera(camera.preset === 'standing' ? 'standing' : 'entrance');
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
    cabinRef,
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
