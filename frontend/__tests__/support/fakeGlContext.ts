import type { ExpoWebGLRenderingContext } from 'expo-gl';

/** The methods that expo-gl declares but does not implement. */
const UNIMPLEMENTED_METHODS = [
  'clientWaitSync',
  'compressedTexImage2D',
  'compressedTexImage3D',
  'compressedTexSubImage2D',
  'compressedTexSubImage3D',
  'deleteSync',
  'fenceSync',
  'getActiveUniformBlockParameter',
  'getBufferSubData',
  'getFramebufferAttachmentParameter',
  'getRenderbufferParameter',
  'getSyncParameter',
  'getTexParameter',
  'getUniform',
  'getVertexAttrib',
  'getVertexAttribOffset',
  'isSync',
  'renderbufferStorageMultisample',
  'waitSync',
];
const UNSUPPORTED_PARAMETER_PATTERN = /^(?!(ELEMENT_)?ARRAY_BUFFER).*_BINDING(?!S)/;
const FLOAT_FORMAT_PATTERN = /^R\w*\dF$/;
const FORMAT_ARGUMENT_INDICES: Record<string, number> = {
  texImage2D: 2,
  texImage3D: 2,
  texStorage2D: 2,
  texStorage3D: 2,
  renderbufferStorage: 1,
};

// three selects a uniform's setter by these values; every other constant only has to be unique.
const GLSL_TYPE_CONSTANTS: Record<string, number> = {
  int: 0x1404,
  float: 0x1406,
  vec2: 0x8b50,
  vec3: 0x8b51,
  vec4: 0x8b52,
  bool: 0x8b56,
  mat3: 0x8b5b,
  mat4: 0x8b5c,
  sampler2D: 0x8b5e,
  samplerCube: 0x8b60,
};
/** Leaves room for the offsets that three adds to TEXTURE0 and the cube faces. */
const CONSTANT_SPACING = 0x10000;
const PARAMETERS: Record<string, unknown> = {
  VERSION: 'OpenGL ES 3.0',
  MAX_VERTEX_ATTRIBS: 16,
  VIEWPORT: [0, 0, 0, 0],
  SCISSOR_BOX: [0, 0, 0, 0],
};
const DEFAULT_LIMIT = 4096;

interface Shader {
  source: string;
}

interface Program {
  shaders: Shader[];
  uniforms: ActiveVariable[];
  attributes: ActiveVariable[];
}

interface ActiveVariable {
  name: string;
  type: number | undefined;
  size: number;
}

export interface FakeGlContext extends ExpoWebGLRenderingContext {
  /** Every method call so far, in order. */
  calls: { name: string; args: unknown[] }[];
  countCalls(name: string): number;
}

function listVariables(program: Program, qualifier: 'uniform' | 'attribute'): ActiveVariable[] {
  const source = program.shaders.map((shader) => shader.source).join('\n');
  // three indents the declarations that depend on a define.
  const declarations = source.matchAll(new RegExp(`^${qualifier} (\\w+) (\\w+)(?:\\[(\\d+)\\])?;`, 'gm'));
  const variables = [...declarations].map(([, type = '', name = '', size]): ActiveVariable => ({
    name: size ? `${name}[0]` : name,
    type: GLSL_TYPE_CONSTANTS[type],
    size: Number(size ?? 1),
  }));
  return [...new Map(variables.map((variable) => [variable.name, variable])).values()];
}

function isFiniteValue(value: unknown): boolean {
  const components = typeof value === 'object' && value ? Object.values(value) : [value];
  return components.every((component) => Number.isFinite(Number(component)));
}

/** A WebGL 2 context that draws nothing, records its calls, and throws on calls that fail on expo-gl. */
export function createFakeGlContext(overrides: object = {}): FakeGlContext {
  const constantNames: string[] = [];
  const calls: FakeGlContext['calls'] = [];
  const getConstantName = (value: unknown): string =>
    constantNames[Number(value) / CONSTANT_SPACING - 1] ?? '';

  const implementations: Record<string, (...args: never[]) => unknown> = {
    getParameter: (parameter: number) => PARAMETERS[getConstantName(parameter)] ?? DEFAULT_LIMIT,
    getContextAttributes: () => ({ alpha: true, depth: true, stencil: true, antialias: false }),
    getExtension: () => null,
    getSupportedExtensions: () => [],
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getShaderInfoLog: () => '',
    getProgramInfoLog: () => '',
    getShaderParameter: () => true,
    getError: () => 0,
    createProgram: (): Program => ({ shaders: [], uniforms: [], attributes: [] }),
    shaderSource: (shader: Shader, source: string) => Object.assign(shader, { source }),
    attachShader: (program: Program, shader: Shader) => program.shaders.push(shader),
    linkProgram: (program: Program) => {
      program.uniforms = listVariables(program, 'uniform');
      program.attributes = listVariables(program, 'attribute');
    },
    getProgramParameter: (program: Program, parameter: number) =>
      ({
        ACTIVE_UNIFORMS: program.uniforms.length,
        ACTIVE_ATTRIBUTES: program.attributes.length,
      })[getConstantName(parameter)] ?? true,
    getActiveUniform: (program: Program, index: number) => program.uniforms[index],
    getActiveAttrib: (program: Program, index: number) => program.attributes[index],
    getUniformLocation: (_program: Program, name: string) => ({ name }),
    getAttribLocation: (program: Program, name: string) =>
      program.attributes.findIndex((attribute) => attribute.name === name),
  };

  function findViolation(name: string, args: unknown[]): string | undefined {
    if (UNIMPLEMENTED_METHODS.includes(name)) {
      return 'the method is not implemented';
    }
    if (name === 'getParameter' && UNSUPPORTED_PARAMETER_PATTERN.test(getConstantName(args[0]))) {
      return `parameter ${getConstantName(args[0])} is not supported`;
    }
    const format = getConstantName(args[FORMAT_ARGUMENT_INDICES[name] ?? -1]);
    if (FLOAT_FORMAT_PATTERN.test(format)) {
      return `internal format ${format} is not renderable`;
    }
    if (name === 'texSubImage2D' && args.at(-1) === null) {
      return 'pixels is null';
    }
    if (name.startsWith('uniform') && (args[0] === null || !args.slice(1).every(isFiniteValue))) {
      return `location is null or a value is not finite in ${JSON.stringify(args)}`;
    }
    return undefined;
  }

  function createMember(name: string): unknown {
    if (/^[A-Z]/.test(name)) {
      return constantNames.push(name) * CONSTANT_SPACING;
    }
    return (...args: never[]) => {
      const violation = findViolation(name, args);
      if (violation) {
        throw new Error(`gl.${name} fails on expo-gl: ${violation}`);
      }
      calls.push({ name, args });
      const createHandle = name.startsWith('create') ? () => ({ type: args[0] }) : undefined;
      return (implementations[name] ?? createHandle)?.(...args);
    };
  }

  const members: Record<string | symbol, unknown> = {
    calls,
    countCalls: (name: string) => calls.filter((call) => call.name === name).length,
    contextId: 1,
    supportsWebGL2: true,
    drawingBufferWidth: 390,
    drawingBufferHeight: 380,
    // Promises and Jest's matchers probe for these.
    then: undefined,
    asymmetricMatch: undefined,
    ...overrides,
  };
  return new Proxy<object>(members, {
    get(_target, name): unknown {
      if (typeof name === 'string' && !(name in members)) {
        members[name] = createMember(name);
      }
      return members[name];
    },
  }) as FakeGlContext;
}
