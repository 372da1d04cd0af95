import { Camera, Mesh, PlaneGeometry, ShaderMaterial, type WebGLRenderer, WebGLRenderTarget } from 'three';

import type { PixelSize } from '@/types/graphics';

const vertexShader = /* glsl */ `
varying vec2 sourceCoordinates;
void main() {
  sourceCoordinates = uv;
  gl_Position = vec4(position, 1.0);
}`;

const fragmentShader = /* glsl */ `
uniform sampler2D source;
varying vec2 sourceCoordinates;
void main() {
  gl_FragColor = vec4(texture(source, sourceCoordinates).rgb, 1.0);
}`;

export interface Resampler {
  /** Calls `draw` with a target of `size`, then scales the result to `output` (null is the screen). */
  render(size: PixelSize, draw: (target: WebGLRenderTarget) => void, output: WebGLRenderTarget | null): void;
}

/**
 * Renders at another resolution than the output's: expo-gl can neither shrink its surface nor multisample a
 * target. At twice the output size, one bilinear sample averages exactly four pixels.
 */
export function createResampler(renderer: WebGLRenderer): Resampler {
  const target = new WebGLRenderTarget(1, 1);
  const camera = new Camera();
  const material = new ShaderMaterial({
    vertexShader,
    fragmentShader,
    uniforms: { source: { value: target.texture } },
    depthTest: false,
  });
  const quad = new Mesh(new PlaneGeometry(2, 2), material);
  quad.frustumCulled = false;
  // Otherwise the first resampled frame would block on linking.
  renderer.compile(quad, camera);

  return {
    render({ width, height }, draw, output): void {
      target.setSize(width, height);
      draw(target);
      renderer.setRenderTarget(output);
      renderer.render(quad, camera);
    },
  };
}
