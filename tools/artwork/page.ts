/** Runs in Chromium, bundled by cabinRenderer.ts. */
import memoize from 'lodash/memoize';
import { WebGLRenderer, type Texture } from 'three';

import { computeViewPose } from '@/scene/camera/viewPose';
import { createCabinScene } from '@/scene/createCabinScene';
import { listTextureFileIds } from '@/scene/listTextureFileIds';
import { createTexture } from '@/scene/runtime/createTexture';

const renderer = new WebGLRenderer();
const scene = createCabinScene(renderer);

const loadTextureEntry = memoize(async (path: string): Promise<[string, Texture]> => {
  const image = new Image();
  image.src = await window.readImage(path);
  await image.decode();
  return [path, createTexture(image)];
});

window.renderCabin = async (request): Promise<string> => {
  const textures = new Map(await Promise.all(listTextureFileIds(request.design).map(loadTextureEntry)));
  renderer.setSize(request.width, request.height);
  scene.setDesign(request.design, textures);
  scene.setFigure(request.figure);
  scene.setDoorOpenFraction(request.doorOpenFraction ?? 0);
  scene.invalidateReflections();
  const presetPose = computeViewPose({ ...request, size: request });
  scene.render({ ...presetPose, ...request.pose });
  return renderer.domElement.toDataURL();
};
