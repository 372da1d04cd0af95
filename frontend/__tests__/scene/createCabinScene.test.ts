import fc from 'fast-check';
import { WebGLRenderTarget } from 'three';

import { presetArbitrary } from '@/__tests__/support/cameraArbitraries';
import { designArbitrary } from '@/__tests__/support/designArbitraries';
import { buildCabinSize, buildCatalogOption, buildDesign, buildWalls } from '@/__tests__/support/factories';
import { createFakeGlContext } from '@/__tests__/support/fakeGlContext';
import { createFakeRenderer } from '@/__tests__/support/fakeRenderer';
import { LAYOUT_CHOICES, MATERIAL_CHOICES, SURFACE_CHOICES } from '@/domain/catalog/catalogChoices';
import { interpolatePose, orbitPose } from '@/scene/camera/motion';
import { computePresetPose } from '@/scene/camera/presets';
import { createCabinScene } from '@/scene/createCabinScene';
import { listTextureFileIds } from '@/scene/listTextureFileIds';
import { createTexture } from '@/scene/runtime/createTexture';
import type { CabinDesign } from '@/types/design';

const CORNER_POSE = computePresetPose('corner', buildCabinSize(), 1);
const ENTRANCE_POSE = computePresetPose('entrance', buildCabinSize(), 1);
/** Draws both the cabin and the landing. */
const CROSS_FADE_POSE = interpolatePose(ENTRANCE_POSE, CORNER_POSE, 0.3);

function setUpScene() {
  const gl = createFakeGlContext();
  const renderer = createFakeRenderer(gl);
  const scene = createCabinScene(renderer);
  scene.linkPrograms();
  const texture = createTexture({ width: 512, height: 1024 });

  function setDesign(design: CabinDesign) {
    scene.setDesign(design, new Map(listTextureFileIds(design).map((fileId) => [fileId, texture])));
  }

  function renderDesign(design: CabinDesign, pose = CROSS_FADE_POSE) {
    setDesign(design);
    scene.invalidateReflections();
    scene.render(pose);
  }

  function countCallsDuring(name: string, action: () => void) {
    gl.calls.length = 0;
    action();
    return gl.countCalls(name);
  }

  return { gl, renderer, scene, setDesign, renderDesign, countCallsDuring };
}

describe('catalog options', () => {
  const layouts = SURFACE_CHOICES.flatMap(({ value: surface }) =>
    LAYOUT_CHOICES[surface].map(({ value: layout }) => ({ surface, layout })),
  );

  test.each(layouts)(
    'the $surface layout $layout draws finite geometry with calls that expo-gl supports',
    (option) => {
      const { gl, renderDesign } = setUpScene();

      renderDesign(buildDesign({ [option.surface]: buildCatalogOption(option) }));

      const buffers = gl.calls
        .filter(({ name }) => name === 'bufferData')
        .map(({ args }) => args[1] as Float32Array);
      expect(gl.countCalls('drawElements')).toBeGreaterThan(0);
      expect(buffers.filter((buffer) => !buffer.every(Number.isFinite))).toHaveLength(0);
    },
  );

  test.each(MATERIAL_CHOICES)('pure black $value gives finite uniforms', ({ value: material }) => {
    const { renderDesign } = setUpScene();
    const floor = buildCatalogOption({
      surface: 'floor',
      layout: 'bordered',
      material,
      baseColor: '#000000',
    });

    expect(() => renderDesign(buildDesign({ floor }), CORNER_POSE)).not.toThrow();
  });
});

describe('budgets', () => {
  test('no design, view or render target links a program after the first frame', () => {
    const { scene, renderDesign, countCallsDuring } = setUpScene();
    renderDesign(
      buildDesign({ door: null, walls: buildWalls(null), ceiling: null, floor: null }),
      ENTRANCE_POSE,
    );

    const linkCount = countCallsDuring('linkProgram', () => {
      fc.sample(designArbitrary, { seed: 1, numRuns: 15 }).forEach((design) => renderDesign(design));
      renderDesign(buildDesign({ ceiling: null, print: { fileId: 'print-1', transform: null } }));
      scene.render(CORNER_POSE, new WebGLRenderTarget(64, 64));
    });

    expect(linkCount).toBe(0);
  });

  test('an orbit frame takes at most 60 draw calls', () => {
    const { scene, setDesign, countCallsDuring } = setUpScene();
    const dragArbitrary = fc.integer({ min: -400, max: 400 });

    const property = fc.property(
      designArbitrary,
      presetArbitrary,
      dragArbitrary,
      (design, preset, deltaX) => {
        setDesign(design);
        scene.setDoorOpenFraction(0.5);
        const pose = orbitPose(computePresetPose(preset, design.size, 1), deltaX, 0);

        expect(countCallsDuring('drawElements', () => scene.render(pose))).toBeLessThanOrEqual(60);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 60, examples: [[buildMostDetailedDesign(), 'entrance', 0]] });
  });

  test('returning to a design returns to its number of geometries and textures', () => {
    const { renderer, renderDesign } = setUpScene();
    renderDesign(buildMostDetailedDesign());
    const expectedMemory = { ...renderer.info.memory };

    fc.sample(designArbitrary, { seed: 2, numRuns: 15 }).forEach((design) => renderDesign(design));
    renderDesign(buildMostDetailedDesign());

    expect(renderer.info.memory).toEqual(expectedMemory);
  });

  test('changing a finish or the lights uploads no geometry', () => {
    const { renderDesign, countCallsDuring } = setUpScene();
    renderDesign(buildDesign());
    const design = buildDesign({
      walls: buildWalls(buildCatalogOption({ material: 'glass' })),
      lightsOn: false,
    });

    expect(countCallsDuring('bufferData', () => renderDesign(design))).toBe(0);
  });

  test('walls that hold copies of one option share a draw call', () => {
    const { renderDesign, countCallsDuring } = setUpScene();
    const wall = buildCatalogOption();
    const countDrawCalls = (walls) =>
      countCallsDuring('drawElements', () => renderDesign(buildDesign({ walls })));

    const expectedCount = countDrawCalls(buildWalls(wall));

    expect(countDrawCalls({ left: { ...wall }, rear: { ...wall }, right: { ...wall } })).toBe(expectedCount);
  });

  test('moving the door replaces only the meshes of its two faces', () => {
    const { scene, renderDesign, countCallsDuring } = setUpScene();
    renderDesign(buildDesign());

    scene.setDoorOpenFraction(0.4);

    expect(countCallsDuring('createVertexArray', () => scene.render(CROSS_FADE_POSE))).toBe(2);
  });
});

describe('scale figures', () => {
  test.each(['linkProgram', 'generateMipmap'])('showing a figure calls no %s', (name) => {
    const { scene, renderDesign, countCallsDuring } = setUpScene();
    renderDesign(buildDesign());

    scene.setFigure('wheelchair');
    scene.invalidateReflections();

    expect(countCallsDuring(name, () => scene.render(CORNER_POSE))).toBe(0);
  });

  test('a figure costs draw calls only while it is shown', () => {
    const { scene, renderDesign, countCallsDuring } = setUpScene();
    renderDesign(buildDesign());

    const [countBefore, countWithFigure, countAfter] = [undefined, 'person', undefined].map((figure) => {
      scene.setFigure(figure);
      return countCallsDuring('drawElements', () => scene.render(CORNER_POSE));
    });

    expect(countWithFigure).toBeGreaterThan(countBefore);
    expect(countAfter).toBe(countBefore);
  });
});

// A capture ends by generating the mipmaps of its cube map.
describe('reflections', () => {
  test('a change is drawn without waiting for a capture', () => {
    const { scene, setDesign, renderDesign, countCallsDuring } = setUpScene();
    renderDesign(buildDesign());

    setDesign(buildDesign({ lightsOn: false }));

    expect(countCallsDuring('generateMipmap', () => scene.render(CORNER_POSE))).toBe(0);
  });

  test('only the room in view is captured', () => {
    const { renderDesign, countCallsDuring } = setUpScene();
    renderDesign(buildDesign());

    const captureCount = countCallsDuring('generateMipmap', () =>
      renderDesign(buildDesign({ lightsOn: false }), CORNER_POSE),
    );

    expect(captureCount).toBe(1);
  });

  test('an unchanged scene is not captured again', () => {
    const { scene, renderDesign, countCallsDuring } = setUpScene();
    renderDesign(buildDesign());

    scene.invalidateReflections();

    expect(countCallsDuring('generateMipmap', () => scene.render(CORNER_POSE))).toBe(0);
  });
});

function buildMostDetailedDesign() {
  const wall = buildCatalogOption({ layout: 'centerFeature', material: 'etchedMetal' });
  return buildDesign({
    door: buildCatalogOption({ surface: 'door', layout: 'fourPanel' }),
    walls: buildWalls(wall),
    ceiling: buildCatalogOption({ surface: 'ceiling', layout: 'sixDownlights' }),
    floor: buildCatalogOption({ surface: 'floor', layout: 'medallion' }),
  });
}

test('a picture does not use the reflections of an earlier one', () => {
  function listCaptureFlags(poses) {
    const { renderer, renderDesign } = setUpScene();
    const render = jest.spyOn(renderer, 'render');
    poses.forEach((pose) => renderDesign(buildDesign(), pose));
    const [root] = render.mock.lastCall;
    return root.children.map(({ material }) => material.uniforms.hasCapture.value);
  }

  expect(listCaptureFlags([CORNER_POSE, ENTRANCE_POSE])).toEqual(listCaptureFlags([ENTRANCE_POSE]));
});
