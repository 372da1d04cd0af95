import { type RefObject, useMemo } from 'react';
import { type AccessibilityActionEvent, PixelRatio, type ViewProps } from 'react-native';
import type { ComposedGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import type { Point } from '@/domain/cabinLayout/shapes';
import { type PickedPart, pickPart } from '@/scene/picking/pickPart';
import type { LiveView } from '@/scene/runtime/liveView';

import { createCameraGesture } from './createCameraGesture';

/** A screen reader's alternative to dragging. The distances are points. */
const DRAG_ACTIONS = [
  { name: 'dragLeft', label: 'Turn the cabin left', x: -100, y: 0 },
  { name: 'dragRight', label: 'Turn the cabin right', x: 100, y: 0 },
  { name: 'dragUp', label: 'Tilt the cabin up', x: 0, y: -100 },
  { name: 'dragDown', label: 'Tilt the cabin down', x: 0, y: 100 },
];

export interface CabinGestureOptions {
  /** Enables drag, pinch and tap. */
  isInteractive?: boolean;
  /** `pickedPart` is null for a tap beside the cabin. Coordinates are points from the view's top left corner. */
  onTap?: (pickedPart: PickedPart | null, point: Point) => void;
  /** Called when a drag or a pinch starts. */
  onMoveStart?: () => void;
}

interface CabinGestures {
  gesture: ComposedGesture;
  accessibilityProps?: Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'>;
}

export function useCabinGestures(
  viewRef: RefObject<LiveView | null>,
  { isInteractive = false, onTap, onMoveStart }: CabinGestureOptions,
): CabinGestures {
  const getControls = useLatestCallback(() => viewRef.current?.controls);
  const handleMoveStart = useLatestCallback(() => onMoveStart?.());
  const handleTap = useLatestCallback((point: Point) => {
    if (viewRef.current && onTap) {
      const { state, pose } = viewRef.current.getViewpoint();
      const viewSize = {
        width: state.size.width / PixelRatio.get(),
        height: state.size.height / PixelRatio.get(),
      };
      onTap(pickPart({ ...state, pose, viewSize, point }), point);
    }
  });
  const gesture = useMemo(
    () =>
      createCameraGesture({
        isEnabled: isInteractive,
        getControls,
        onTap: handleTap,
        onMoveStart: handleMoveStart,
      }),
    [isInteractive, getControls, handleTap, handleMoveStart],
  );

  function performAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = DRAG_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) {
      handleMoveStart();
      getControls()?.orbit(action.x, action.y);
    }
  }

  return {
    gesture,
    accessibilityProps: isInteractive
      ? { accessibilityActions: DRAG_ACTIONS, onAccessibilityAction: performAction }
      : undefined,
  };
}
