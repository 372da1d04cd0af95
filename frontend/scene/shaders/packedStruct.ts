import range from 'lodash/range';
import upperFirst from 'lodash/upperFirst';

type FieldValue = number | boolean | number[] | { toArray(): number[] };

/**
 * A GLSL struct that is uploaded as one vec4 array. three.js compares and uploads uniforms one by one for each
 * material, which dominates a frame's JavaScript time without a JIT.
 */
interface PackedStruct<Values> {
  /** Declares the uniform `<name>Data`, the global `<name>` and `unpack<Name>()`, which `main` must call first. */
  declaration: string;
  /** Returns a value for the uniform, in which the omitted fields have their defaults. */
  pack(values: Partial<Values>): Float32Array;
}

const TYPES_BY_COMPONENT_COUNT: Record<number, string> = {
  1: 'float',
  2: 'vec2',
  3: 'vec3',
  4: 'vec4',
  9: 'mat3',
};
const VECTOR_COMPONENTS = 'xyzw';

function listComponents(value: FieldValue): number[] {
  if (typeof value !== 'object') {
    return [Number(value)];
  }
  return Array.isArray(value) ? value : value.toArray();
}

/** The GLSL type of each field follows from its value in `defaults`. */
export function definePackedStruct<Values extends Record<keyof Values, FieldValue>>(
  name: string,
  defaults: Values,
): PackedStruct<Values> {
  const defaultComponents: number[] = [];
  const fields = (Object.keys(defaults) as (keyof Values & string)[]).map((key) => {
    const offset = defaultComponents.length;
    defaultComponents.push(...listComponents(defaults[key]));
    const sources = range(offset, defaultComponents.length).map(
      (index) => `${name}Data[${Math.floor(index / 4)}].${VECTOR_COMPONENTS[index % 4]}`,
    );
    const type = typeof defaults[key] === 'boolean' ? 'bool' : TYPES_BY_COMPONENT_COUNT[sources.length];
    return { key, offset, member: `${type} ${key};`, initializer: `${type}(${sources.join(', ')})` };
  });
  const vectorCount = Math.ceil(defaultComponents.length / 4);
  const defaultData = new Float32Array(4 * vectorCount);
  defaultData.set(defaultComponents);
  const typeName = upperFirst(name);

  return {
    declaration: /* glsl */ `
uniform vec4 ${name}Data[${vectorCount}];
struct ${typeName} { ${fields.map((field) => field.member).join(' ')} };
${typeName} ${name};

void unpack${typeName}() {
  ${name} = ${typeName}(${fields.map((field) => field.initializer).join(', ')});
}
`,
    pack(values): Float32Array {
      const data = defaultData.slice();
      fields.forEach((field) => {
        const value = values[field.key];
        if (value !== undefined) {
          data.set(listComponents(value), field.offset);
        }
      });
      return data;
    },
  };
}
