import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { Matrix4, Vector3, type BufferGeometry, type Vector3Tuple } from 'three';

import { computeFigureLayout } from '@/domain/cabinLayout/scaleFigures';
import type { ScaleFigure } from '@/types/design';

import type { PartBuilder, ShapeWriter } from '../geometry/partBuilder';
import { addRing } from '../geometry/shapes';
import { defineShape, type Part } from '../parts/part';
import { translatePlacement } from '../parts/placements';
import type { SceneState } from '../sceneState';
import { METERS_PER_MM } from '../units';
import { HEAD_POSITIONS_MM, listSeatedGeometries, listStandingGeometries } from './mannequin';
import { listWheelchairGeometries } from './wheelchair';

const BODY_COLOR: Vector3Tuple = [0.86, 0.87, 0.9];
const CHAIR_COLOR: Vector3Tuple = [0.045, 0.052, 0.07];
const KEY_LIGHT_DIRECTION = new Vector3(0.3, 0.62, 0.72);
const KEY_LIGHT_CONTRAST = 0.33;
const SHADOW = { radiusMm: 560, heightMm: 6, strength: 0.92 };
const HEADINGS_RADIANS = { front: 0, right: Math.PI / 2, left: -Math.PI / 2 };

export interface PlacedFigure {
  parts: Part[];
  headPosition: Vector3;
}

/** The shading is baked into the vertices, so a figure needs no material or program of its own. */
function addShadedGeometry(writer: ShapeWriter, geometry: BufferGeometry): void {
  const positions = geometry.getAttribute('position');
  const normals = geometry.getAttribute('normal');
  const position = new Vector3();
  const normal = new Vector3();
  const [firstVertex = 0] = times(positions.count, (index) => {
    position.fromBufferAttribute(positions, index);
    normal.fromBufferAttribute(normals, index);
    const shade = 1 + KEY_LIGHT_CONTRAST * (normal.dot(KEY_LIGHT_DIRECTION) - 1);
    return writer.addVertex(position.toArray(), normal.toArray(), shade);
  });
  const vertices = Array.from(geometry.index?.array ?? [], (index) => firstVertex + index);
  chunk(vertices, 3).forEach(writer.addFace);
}

function buildFigure(builder: PartBuilder, figure: ScaleFigure): void {
  function addGeometries(geometries: BufferGeometry[], tint: Vector3Tuple): void {
    geometries.forEach((geometry) => addShadedGeometry(builder.getWriter('unlit', { tint }), geometry));
  }

  if (figure === 'person') {
    addGeometries(listStandingGeometries(), BODY_COLOR);
  } else {
    addGeometries(listSeatedGeometries(), BODY_COLOR);
    addGeometries(listWheelchairGeometries(), CHAIR_COLOR);
  }
}

function buildShadow(builder: PartBuilder, { radiusMm, heightMm, strength }: typeof SHADOW): void {
  const writer = builder.getWriter('shadow', { tint: [strength, strength, strength] });
  addRing(writer, { x: 0, y: 0, radius: radiusMm }, [
    { insetMm: 0, depthMm: heightMm, shade: 0 },
    { insetMm: radiusMm, depthMm: heightMm },
  ]);
}

/** Returns null if the cabin is too small for `figure`. */
export function placeFigure(figure: ScaleFigure, { layout, placements }: SceneState): PlacedFigure | null {
  const figureLayout = computeFigureLayout(figure, layout.cabin);
  if (!figureLayout) {
    return null;
  }
  const { center, facedWall } = figureLayout;
  const floorPlacement = translatePlacement(placements.floor, center.x, center.y);
  const placement = new Matrix4()
    .makeRotationY(HEADINGS_RADIANS[facedWall])
    .scale(new Vector3().setScalar(METERS_PER_MM))
    .copyPosition(floorPlacement);
  return {
    parts: [
      { name: 'figure', group: 'figure', placement, shape: defineShape(buildFigure, figure) },
      {
        name: 'figureShadow',
        group: 'figure',
        placement: floorPlacement,
        shape: defineShape(buildShadow, SHADOW),
      },
    ],
    headPosition: new Vector3(...HEAD_POSITIONS_MM[figure]).applyMatrix4(placement),
  };
}
