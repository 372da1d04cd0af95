/** Validates the shaders, exactly as three submits them, as GLSL ES 3.00: expo-gl passes them to the driver untranslated. */
import { spawnSync } from 'node:child_process';

import { createFakeGlContext } from '@/__tests__/support/fakeGlContext';
import { createFakeRenderer } from '@/__tests__/support/fakeRenderer';
import { createCabinScene } from '@/scene/createCabinScene';
import { createResampler } from '@/scene/runtime/resampler';

interface SubmittedShader {
  stage: 'vert' | 'frag';
  source: string;
}

function collectShaders(): SubmittedShader[] {
  const gl = createFakeGlContext();
  const renderer = createFakeRenderer(gl);
  createCabinScene(renderer).linkPrograms();
  createResampler(renderer);
  const shaderTypes = gl.calls.filter(({ name }) => name === 'createShader').map(({ args }) => args[0]);
  return gl.calls
    .filter(({ name }) => name === 'shaderSource')
    .map(({ args }, index) => ({
      stage: shaderTypes[index] === gl.VERTEX_SHADER ? 'vert' : 'frag',
      source: String(args[1]),
    }));
}

function validateShader({ stage, source }: SubmittedShader): void {
  if (!source.startsWith('#version 300 es')) {
    throw new Error(`A ${stage} shader is not GLSL ES 3.00.`);
  }
  const result = spawnSync('glslangValidator', ['--stdin', '-S', stage], { input: source, encoding: 'utf8' });
  if (result.error) {
    throw new Error('glslangValidator did not start; install glslang (Debian: glslang-tools).', {
      cause: result.error,
    });
  }
  if (result.status !== 0) {
    const listing = source.split('\n').map((line, index) => `${index + 1}\t${line}`);
    throw new Error(`${listing.join('\n')}\nThe ${stage} shader above is invalid:\n${result.stdout}`);
  }
}

const shaders = collectShaders();
if (shaders.length === 0) {
  throw new Error('createCabinScene submitted no shader.');
}
shaders.forEach(validateShader);
console.log(`${shaders.length} shaders are valid GLSL ES 3.00.`);
