import { computePresetPose } from '@/scene/camera/presets';
import { createFrameRenderer } from '@/scene/runtime/frameRenderer';

import { buildDesign } from '../../support/factories';
import { createFakeGlContext } from '../../support/fakeGlContext';
import { createFakeRenderer } from '../../support/fakeRenderer';

const FRAME = {
  pose: computePresetPose('corner', buildDesign().size, 1),
  doorOpenFraction: 0,
  size: { width: 400, height: 400 },
};

/** Returns a renderer that has drawn its first frame, and a context with an empty call list. */
function createStartedRenderer(sampleCount = 0) {
  const gl = createFakeGlContext();
  const { getParameter } = gl;
  gl.getParameter = (parameter) => (parameter === gl.SAMPLES ? sampleCount : getParameter(parameter));
  const renderer = createFrameRenderer(createFakeRenderer(gl));
  renderer.setDesign(buildDesign(), new Map());
  renderer.renderFrame(FRAME, 'draft');
  gl.calls.length = 0;
  return { gl, renderer };
}

function listViewportWidths(gl) {
  return gl.calls.filter(({ name }) => name === 'viewport').map(({ args }) => args[2]);
}

test('a change is drawn before its reflections are captured', () => {
  const { gl, renderer } = createStartedRenderer();
  renderer.setDesign(buildDesign({ lightsOn: false }), new Map());

  renderer.renderFrame(FRAME, 'draft');
  expect(gl.countCalls('generateMipmap')).toBe(0);
  renderer.renderFrame(FRAME, 'final');

  expect(gl.countCalls('generateMipmap')).toBeGreaterThan(0);
});

test('the final frame is supersampled without multisampling', () => {
  const { gl, renderer } = createStartedRenderer(0);

  renderer.renderFrame(FRAME, 'final');

  expect(listViewportWidths(gl)).toContain(800);
});

test('the final frame is not supersampled with multisampling', () => {
  const { gl, renderer } = createStartedRenderer(4);

  renderer.renderFrame(FRAME, 'final');

  expect(listViewportWidths(gl)).not.toContain(800);
});

test('supersampling links no program after the first frame', () => {
  const { gl, renderer } = createStartedRenderer();

  renderer.renderFrame(FRAME, 'final');

  expect(gl.countCalls('linkProgram')).toBe(0);
});
