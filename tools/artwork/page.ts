/** Runs in Chromium, bundled by cabinRenderer.ts. */
import { WebGLRenderer } from 'three';

import { interpolatePose, orbitPose } from '@/scene/camera/motion';
import { computePresetPose } from '@/scene/camera/presets';
import type { CameraPose } from '@/scene/camera/types';
import { createCabinScene } from '@/scene/createCabinScene';
import { listTextureFileIds } from '@/scene/listTextureFileIds';
import { createTextureCache } from '@/scene/runtime/textureCache';
import type { CameraPreset } from '@/types/design';

import type { RenderRequest } from './types';

const renderer = new WebGLRenderer();
const scene = createCabinScene(renderer);
const textureCache = createTextureCache();

async function loadImage(path: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = await window.readImage(path);
  await image.decode();
  return image;
}

function computePose({ design, preset, width, height, drag, transition }: RenderRequest): CameraPose {
  const computeForPreset = (name: CameraPreset): CameraPose =>
    computePresetPose(name, design.size, width / height, design.controlPanelSide);
  const pose = orbitPose(computeForPreset(preset), drag?.x ?? 0, drag?.y ?? 0);
  return transition ? interpolatePose(pose, computeForPreset(transition.preset), transition.fraction) : pose;
}

window.renderCabin = async (request): Promise<string> => {
  const fileIds = listTextureFileIds(request.design);
  await Promise.all(fileIds.map((fileId) => textureCache.load(fileId, loadImage)));
  renderer.setSize(request.width, request.height);
  scene.setDesign(request.design, textureCache.acquire(fileIds));
  scene.setDoorOpenFraction(request.doorOpenFraction ?? 0);
  scene.captureReflections();
  scene.render(computePose(request));
  return renderer.domElement.toDataURL();
};
