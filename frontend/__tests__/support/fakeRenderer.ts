import { WebGLRenderer } from 'three';

import type { FakeGlContext } from './fakeGlContext';

export function createFakeRenderer(gl: FakeGlContext): WebGLRenderer {
  const canvas: Partial<HTMLCanvasElement> = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => {},
    removeEventListener: () => {},
  };
  return new WebGLRenderer({ canvas: canvas as HTMLCanvasElement, context: gl });
}
