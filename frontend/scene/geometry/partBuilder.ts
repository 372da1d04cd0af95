import type { Vector3Tuple } from 'three';

import type { Point } from '@/domain/cabinLayout/shapes';

import { VERTEX_STRIDE, type VertexData } from './vertexData';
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

type VertexLists = Record<keyof VertexData, number[]>;

function createWriter({ vertices, indices }: VertexLists, style: ShapeStyle): ShapeWriter {
  const { tint = [1, 1, 1], textureOrigin = { x: 0, y: 0 }, textureSeed = 0 } = style;
  // Indexed access: destructuring and spreading use iterators, which are slow without a JIT.
  return {
    addVertex(position, normal, shade = 1): number {
      // The depth term unrolls the texture around vertical edges.
      const textureX = position[0] - textureOrigin.x - position[2] * normal[0];
      // prettier-ignore
      vertices.push(
        position[0], position[1], position[2],
        normal[0], normal[1], normal[2],
        textureX, position[1] - textureOrigin.y, textureSeed,
        tint[0] * shade, tint[1] * shade, tint[2] * shade,
        0, // transformVertexData sets the group index.
      );
      return vertices.length / VERTEX_STRIDE - 1;
    },
    addFace(vertexIndices): void {
      for (let corner = 2; corner < vertexIndices.length; corner++) {
        indices.push(vertexIndices[0] ?? 0, vertexIndices[corner - 1] ?? 0, vertexIndices[corner] ?? 0);
      }
    },
  };
}

/** Collects the shapes that `build` writes by material slot. */
export function buildVertexData(build: (builder: PartBuilder) => void): [MaterialSlot, VertexData][] {
  const listsBySlot = new Map<MaterialSlot, VertexLists>();
  build({
    getWriter(slot, style = {}): ShapeWriter {
      const lists = listsBySlot.get(slot) ?? { vertices: [], indices: [] };
      listsBySlot.set(slot, lists);
      return createWriter(lists, style);
    },
  });
  return [...listsBySlot].map(([slot, { vertices, indices }]) => [
    slot,
    { vertices: new Float32Array(vertices), indices: new Uint32Array(indices) },
  ]);
}

const GOLDEN_RATIO_FRACTION = 0.618034;

/** Returns well-separated seeds for consecutive values of `index`. */
export function computeTextureSeed(index: number): number {
  return (index * GOLDEN_RATIO_FRACTION) % 1;
}
