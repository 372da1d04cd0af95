import range from 'lodash/range';
import upperFirst from 'lodash/upperFirst';

type FieldValue = number | boolean | number[] | { toArray(): number[] };

/** A GLSL struct that occupies a range of the vec4 array `materialData`. */
interface PackedStruct<Values> {
  /** Declares the global `<name>`, and `unpack<Name>()`, which `main` must call first. */
  declaration: string;
  /** The index of the first vector after the struct. */
  endIndex: number;
  /** Writes the struct's range of `data`. Omitted fields get their defaults. */
  write(data: Float32Array, values: Partial<Values>): void;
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
  startIndex = 0,
): PackedStruct<Values> {
  const startOffset = 4 * startIndex;
  const defaultComponents: number[] = [];
  const fields = (Object.keys(defaults) as (keyof Values & string)[]).map((key) => {
    const offset = startOffset + defaultComponents.length;
    defaultComponents.push(...listComponents(defaults[key]));
    const sources = range(offset, startOffset + defaultComponents.length).map(
      (index) => `materialData[${Math.floor(index / 4)}].${VECTOR_COMPONENTS[index % 4]}`,
    );
    const type = typeof defaults[key] === 'boolean' ? 'bool' : TYPES_BY_COMPONENT_COUNT[sources.length];
    return { key, offset, member: `${type} ${key};`, initializer: `${type}(${sources.join(', ')})` };
  });
  const defaultData = new Float32Array(defaultComponents);
  const typeName = upperFirst(name);

  return {
    declaration: /* glsl */ `
struct ${typeName} { ${fields.map((field) => field.member).join(' ')} };
${typeName} ${name};

void unpack${typeName}() {
  ${name} = ${typeName}(${fields.map((field) => field.initializer).join(', ')});
}
`,
    endIndex: startIndex + Math.ceil(defaultData.length / 4),
    write(data, values): void {
      data.set(defaultData, startOffset);
      fields.forEach((field) => {
        const value = values[field.key];
        if (value !== undefined) {
          data.set(listComponents(value), field.offset);
        }
      });
    },
  };
}
