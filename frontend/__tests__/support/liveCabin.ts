import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@/domain/cabinLayout/shapes';
import type { Size } from '@/types/size';

import { createFakeGlContext } from './fakeGlContext';
import { advanceTime } from './timers';

export const SETTLE_MS = 500;

export async function setLayout(layout: Size) {
  await fireEventAsync(screen.UNSAFE_getByType(GLView), 'layout', { nativeEvent: { layout } });
}

export async function deliverContext(gl = createFakeGlContext()) {
  await act(async () => screen.UNSAFE_getByType(GLView).props.onContextCreate(gl));
  await advanceTime(SETTLE_MS);
  return gl;
}

export async function tapCabin(point: Point) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...point, state }));
  await act(async () => fireGestureHandler(getByGestureTestId('cabin-tap'), events));
}

/** Reports that the picture being captioned has appeared, as expo-image does. */
export async function displayCaptionedPicture() {
  await fireEventAsync(screen.getByTestId('captioned-image', { includeHiddenElements: true }), 'display');
}
