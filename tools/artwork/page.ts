/** Runs in Chromium, bundled by cabinRenderer.ts. */
import memoize from 'lodash/memoize';
import { WebGLRenderer, type Texture } from 'three';

import { interpolatePose, orbitPose } from '@/scene/camera/motion';
import { computePresetPose } from '@/scene/camera/presets';
import type { CameraPose } from '@/scene/camera/types';
import { createCabinScene } from '@/scene/createCabinScene';
import { listTextureFileIds } from '@/scene/listTextureFileIds';
import { createTexture } from '@/scene/runtime/createTexture';
import type { CameraPreset } from '@/types/design';

import type { RenderRequest } from './types';

const renderer = new WebGLRenderer();
const scene = createCabinScene(renderer);

const loadTextureEntry = memoize(async (path: string): Promise<[string, Texture]> => {
  const image = new Image();
  image.src = await window.readImage(path);
  await image.decode();
  return [path, createTexture(image)];
});

function computePose({ design, preset, width, height, drag, transition }: RenderRequest): CameraPose {
  const computeForPreset = (name: CameraPreset): CameraPose =>
    computePresetPose(name, design.size, width / height, design.controlPanelSide);
  const pose = orbitPose(computeForPreset(preset), drag?.x ?? 0, drag?.y ?? 0);
  return transition ? interpolatePose(pose, computeForPreset(transition.preset), transition.fraction) : pose;
}

window.renderCabin = async (request): Promise<string> => {
  const textures = new Map(await Promise.all(listTextureFileIds(request.design).map(loadTextureEntry)));
  renderer.setSize(request.width, request.height);
  scene.setDesign(request.design, textures);
  scene.setDoorOpenFraction(request.doorOpenFraction ?? 0);
  scene.captureReflections();
  scene.render(computePose(request));
  return renderer.domElement.toDataURL();
};
