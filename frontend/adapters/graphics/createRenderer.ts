// The expo-three package root installs a fake DOM and adds 1.4 MB to the bundle.
import Renderer from 'expo-three/build/Renderer';
import suppressWarnings from 'expo-three/build/suppressWarnings';
import noop from 'lodash/noop';
import type { WebGLRenderer } from 'three';

// Importing Renderer replaces console.warn with a function that drops all but its first argument.
suppressWarnings(false);

export function createRenderer(gl: WebGL2RenderingContext): WebGLRenderer {
  if ('supportsWebGL2' in gl && gl.supportsWebGL2 === false) {
    throw new Error('The renderer needs OpenGL ES 3, but gl.supportsWebGL2 is false.');
  }
  const canvas: Partial<Record<keyof HTMLCanvasElement, unknown>> = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: noop,
    getContext: () => gl,
  };
  // three.js rejects a `context` argument that is an instance of WebGLRenderingContext, as in expo-gl 57.0.2.
  const renderer = new Renderer({ gl, canvas: canvas as HTMLCanvasElement, context: undefined });
  // three.js only logs a shader that the driver rejects, which would leave a black view.
  renderer.debug.onShaderError = (_gl, program, _vertexShader, fragmentShader) => {
    const log = `${gl.getProgramInfoLog(program)} ${gl.getShaderInfoLog(fragmentShader)}`;
    throw new Error(`Linking a shader program failed: ${log}`);
  };
  return renderer;
}
