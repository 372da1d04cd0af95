import { Box3, BufferGeometry, Float32BufferAttribute, Sphere, type Vector3Tuple } from 'three';

import type { Point } from '@/domain/cabinLayout/shapes';

import type { MaterialSlot } from '../materials/slots';

export interface ShapeStyle {
  /** Linear RGB multiplier of the slot's color. */
  tint?: Vector3Tuple;
  /** The point at which texture coordinates are zero. */
  textureOrigin?: Point;
  /** From 0 to 1. Shifts natural textures, so that neighboring panels are not identical. */
  textureSeed?: number;
}

/** Coordinates are millimetres on a surface: x to the right, y up and z toward the viewer. */
export interface ShapeWriter {
  /** Returns the vertex index. `shade` multiplies the tint. */
  addVertex(position: Vector3Tuple, normal: Vector3Tuple, shade?: number): number;
  /** The vertex indices of a convex polygon, counter-clockwise. */
  addFace(vertexIndices: number[]): void;
}

export interface PartBuilder {
  getWriter(slot: MaterialSlot, style?: ShapeStyle): ShapeWriter;
}

type VertexData = Record<'positions' | 'normals' | 'mappings' | 'tints' | 'indices', number[]>;

function createWriter(data: VertexData, style: ShapeStyle): ShapeWriter {
  const { tint = [1, 1, 1], textureOrigin = { x: 0, y: 0 }, textureSeed = 0 } = style;
  // Indexed access: destructuring and spreading use iterators, which are slow without a JIT.
  return {
    addVertex(position, normal, shade = 1): number {
      data.positions.push(position[0], position[1], position[2]);
      data.normals.push(normal[0], normal[1], normal[2]);
      // The depth term unrolls the texture around vertical edges.
      const textureX = position[0] - textureOrigin.x - position[2] * normal[0];
      data.mappings.push(textureX, position[1] - textureOrigin.y, textureSeed);
      data.tints.push(tint[0] * shade, tint[1] * shade, tint[2] * shade);
      return data.positions.length / 3 - 1;
    },
    addFace(vertexIndices): void {
      for (let corner = 2; corner < vertexIndices.length; corner++) {
        data.indices.push(vertexIndices[0] ?? 0, vertexIndices[corner - 1] ?? 0, vertexIndices[corner] ?? 0);
      }
    },
  };
}

/** Without a JIT, three's own computation takes longer than building the geometry. */
function computeBoundingSphere(positions: number[]): Sphere {
  const bounds = new Box3();
  for (let axis = 0; axis < 3; axis++) {
    let min = Infinity;
    let max = -Infinity;
    for (let index = axis; index < positions.length; index += 3) {
      const value = positions[index] ?? 0;
      min = value < min ? value : min;
      max = value > max ? value : max;
    }
    bounds.min.setComponent(axis, min);
    bounds.max.setComponent(axis, max);
  }
  return bounds.getBoundingSphere(new Sphere());
}

function createGeometry(data: VertexData): BufferGeometry {
  const geometry = new BufferGeometry();
  geometry.boundingSphere = computeBoundingSphere(data.positions);
  return geometry
    .setIndex(data.indices)
    .setAttribute('position', new Float32BufferAttribute(data.positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(data.normals, 3))
    .setAttribute('mapping', new Float32BufferAttribute(data.mappings, 3))
    .setAttribute('tint', new Float32BufferAttribute(data.tints, 3));
}

/** Collects the shapes that `build` writes into one geometry, and so one draw call, per material slot. */
export function buildGeometries(build: (builder: PartBuilder) => void): [MaterialSlot, BufferGeometry][] {
  const dataBySlot = new Map<MaterialSlot, VertexData>();
  build({
    getWriter(slot, style = {}): ShapeWriter {
      const data = dataBySlot.get(slot) ?? {
        positions: [],
        normals: [],
        mappings: [],
        tints: [],
        indices: [],
      };
      dataBySlot.set(slot, data);
      return createWriter(data, style);
    },
  });
  return [...dataBySlot].map(([slot, data]) => [slot, createGeometry(data)]);
}

const GOLDEN_RATIO_FRACTION = 0.618034;

/** Returns well-separated seeds for consecutive values of `index`. */
export function computeTextureSeed(index: number): number {
  return (index * GOLDEN_RATIO_FRACTION) % 1;
}
