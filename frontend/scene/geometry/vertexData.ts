import sumBy from 'lodash/sumBy';
import {
  BufferAttribute,
  BufferGeometry,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  Vector3,
  type Matrix4,
} from 'three';

/** The attributes of a vertex, in the order in which they are interleaved. */
const ATTRIBUTE_SIZES = { position: 3, normal: 3, mapping: 3, tint: 3, groupIndex: 1 };
const NORMAL_OFFSET = ATTRIBUTE_SIZES.position;
export const VERTEX_STRIDE = sumBy(Object.values(ATTRIBUTE_SIZES));

export interface VertexData {
  vertices: Float32Array;
  /** Three per triangle, counter-clockwise. */
  indices: Uint32Array;
}

/** `placement` must scale uniformly. The normals are not normalized; the vertex shader does that. */
export function transformVertexData(data: VertexData, placement: Matrix4, groupIndex: number): VertexData {
  const vertices = data.vertices.slice();
  // BufferAttribute.applyMatrix4 makes ten calls per vertex, which is slow without a JIT.
  const [xx = 0, xy = 0, xz = 0, , yx = 0, yy = 0, yz = 0, , zx = 0, zy = 0, zz = 0] = placement.elements;
  function transformAttribute(offset: number, { x: originX, y: originY, z: originZ }: Vector3): void {
    for (let index = offset; index < vertices.length; index += VERTEX_STRIDE) {
      const x = vertices[index] ?? 0;
      const y = vertices[index + 1] ?? 0;
      const z = vertices[index + 2] ?? 0;
      vertices[index] = xx * x + yx * y + zx * z + originX;
      vertices[index + 1] = xy * x + yy * y + zy * z + originY;
      vertices[index + 2] = xz * x + yz * y + zz * z + originZ;
    }
  }

  transformAttribute(0, new Vector3().setFromMatrixPosition(placement));
  transformAttribute(NORMAL_OFFSET, new Vector3());
  for (let index = VERTEX_STRIDE - 1; index < vertices.length; index += VERTEX_STRIDE) {
    vertices[index] = groupIndex;
  }
  // A mirroring placement reverses the winding.
  return { vertices, indices: placement.determinant() < 0 ? data.indices.slice().reverse() : data.indices };
}

function concatenateVertexData(sources: VertexData[]): VertexData {
  const vertices = new Float32Array(sumBy(sources, (source) => source.vertices.length));
  const indices = new Uint32Array(sumBy(sources, (source) => source.indices.length));
  let vertexCount = 0;
  let indexCount = 0;
  for (const { vertices: sourceVertices, indices: sourceIndices } of sources) {
    vertices.set(sourceVertices, vertexCount * VERTEX_STRIDE);
    for (let index = 0, count = sourceIndices.length; index < count; index++) {
      indices[indexCount + index] = (sourceIndices[index] ?? 0) + vertexCount;
    }
    vertexCount += sourceVertices.length / VERTEX_STRIDE;
    indexCount += sourceIndices.length;
  }
  return { vertices, indices };
}

/** Merges `sources` into one geometry, and so one draw call. */
export function createGeometry(sources: VertexData[]): BufferGeometry {
  const { vertices, indices } = concatenateVertexData(sources);
  const geometry = new BufferGeometry().setIndex(new BufferAttribute(indices, 1));
  const buffer = new InterleavedBuffer(vertices, VERTEX_STRIDE);
  let offset = 0;
  for (const [name, size] of Object.entries(ATTRIBUTE_SIZES)) {
    geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, size, offset));
    offset += size;
  }
  return geometry;
}
