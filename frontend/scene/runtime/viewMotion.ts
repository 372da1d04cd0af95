import isEqual from 'lodash/isEqual';
import { MathUtils } from 'three';

import type { CameraPose } from '@/types/camera';

import { createAnimatedValue, easeInOut } from './animatedValue';
import type { CameraGestureHandlers, Frame, Viewpoint, ViewState } from './types';
import { interpolatePose, orbitPose, zoomPose } from '../camera/motion';
import { computeViewPose } from '../camera/viewPose';

export const CAMERA_TRANSITION_MS = 650;
const DOOR_TRAVEL_MS = 1200;
const INERTIA_MS = 700;
const INERTIA_EASING_EXPONENT = 3;

export interface ViewMotion {
  controls: CameraGestureHandlers;
  setState(state: ViewState): void;
  getFrame(): Frame;
  getViewpoint(): Viewpoint;
  isAnimating(): boolean;
}

/** The gestures of `previousViewpoint` are kept as long as its preset still has the same pose. */
function computeInitialPose(presetPose: CameraPose, previousViewpoint: Viewpoint | undefined): CameraPose {
  return previousViewpoint && isEqual(presetPose, computeViewPose(previousViewpoint.state))
    ? previousViewpoint.pose
    : presetPose;
}

/** Moves the camera and the doors. Calls `onGesture` when the controls move the camera. */
export function createViewMotion(
  initialState: ViewState,
  onGesture: () => void,
  previousViewpoint?: Viewpoint,
): ViewMotion {
  let state = initialState;
  let presetPose = computeViewPose(state);
  // Gestures move `endPose`, so a drag during a transition cannot leave the camera between two presets.
  const endPose = createAnimatedValue(computeInitialPose(presetPose, previousViewpoint));
  let startPose = endPose.getValue();
  const transitionFraction = createAnimatedValue(1);
  const doorOpenFraction = createAnimatedValue(Number(state.isDoorOpen));

  function getPose(): CameraPose {
    return interpolatePose(startPose, endPose.getValue(), transitionFraction.getValue());
  }

  function applyGesture(pose: CameraPose): void {
    endPose.setValue(pose);
    onGesture();
  }

  function updateCamera(previousState: ViewState): void {
    const previousPresetPose = presetPose;
    presetPose = computeViewPose(state);
    // The yaw changes sign when the view turns to the opposite side wall.
    const isNewViewpoint =
      state.preset !== previousState.preset ||
      state.resetKey !== previousState.resetKey ||
      !isEqual(state.framing, previousState.framing) ||
      presetPose.yawRadians * previousPresetPose.yawRadians < 0;
    if (isNewViewpoint && !state.isMotionReduced) {
      startPose = getPose();
      transitionFraction.animate(CAMERA_TRANSITION_MS, easeInOut);
    }
    // A new cabin size applies without a transition, because the previous eye may be inside the new walls.
    if (isNewViewpoint || !isEqual(presetPose, previousPresetPose)) {
      endPose.setValue(presetPose);
    }
  }

  function moveDoors(): void {
    const start = doorOpenFraction.getValue();
    const end = Number(state.isDoorOpen);
    const durationMs = state.isMotionReduced ? 0 : DOOR_TRAVEL_MS * Math.abs(end - start);
    doorOpenFraction.animate(durationMs, (fraction) => MathUtils.lerp(start, end, easeInOut(fraction)));
  }

  function setState(nextState: ViewState): void {
    const previousState = state;
    state = nextState;
    updateCamera(previousState);
    if (state.isDoorOpen !== previousState.isDoorOpen) {
      moveDoors();
    }
  }

  function startInertia(xPointsPerSecond: number, yPointsPerSecond: number): void {
    if (state.isMotionReduced) {
      return;
    }
    const releasePose = endPose.getValue();
    endPose.animate(INERTIA_MS, (fraction) => {
      // The curve starts at the release velocity and ends at rest.
      const easedFraction = (1 - (1 - fraction) ** INERTIA_EASING_EXPONENT) / INERTIA_EASING_EXPONENT;
      const seconds = (easedFraction * INERTIA_MS) / 1000;
      return orbitPose(releasePose, xPointsPerSecond * seconds, yPointsPerSecond * seconds);
    });
    onGesture();
  }

  return {
    controls: {
      orbit: (deltaX, deltaY) => applyGesture(orbitPose(endPose.getValue(), deltaX, deltaY)),
      zoom: (scale) => applyGesture(zoomPose(endPose.getValue(), scale)),
      startInertia,
      stopInertia: () => endPose.setValue(endPose.getValue()),
    },
    setState,
    getFrame: () => ({
      pose: getPose(),
      doorOpenFraction: doorOpenFraction.getValue(),
      figure: state.figure,
      size: state.size,
    }),
    getViewpoint: () => ({ state, pose: endPose.getValue() }),
    isAnimating: () => [endPose, transitionFraction, doorOpenFraction].some((value) => value.isAnimating()),
  };
}
