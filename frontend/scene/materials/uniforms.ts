import type { IUniform } from 'three';

export type Uniforms = Record<string, IUniform>;

/** Uniforms that several materials share by reference. */
export interface UniformGroup<Values> {
  uniforms: Uniforms;
  set(values: Partial<Values>): void;
}

export function createUniforms(values: object): Uniforms {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, { value }]));
}

export function setUniforms(uniforms: Uniforms, values: object): void {
  Object.entries(values).forEach((entry) => {
    const uniform = uniforms[entry[0]];
    if (uniform) {
      uniform.value = entry[1];
    }
  });
}

export function createUniformGroup<Values extends object>(initialValues: Values): UniformGroup<Values> {
  const uniforms = createUniforms(initialValues);
  return { uniforms, set: (values) => setUniforms(uniforms, values) };
}
