import range from 'lodash/range';
import { BufferGeometry, CatmullRomCurve3, MathUtils, Vector3 } from 'three';

/** An ellipse across a limb. It is level where the limb runs down, and at 90° where the limb runs forward. */
export type LoftSection = [
  x: number,
  y: number,
  z: number,
  sideRadius: number,
  frontRadius: number,
  pitchDegrees?: number,
];

const SEGMENT_COUNT = 16;
const RINGS_PER_SECTION = 3;

function listQuadIndices(vertex: number): number[] {
  const neighbor = vertex - (vertex % SEGMENT_COUNT) + ((vertex + 1) % SEGMENT_COUNT);
  return [
    vertex,
    neighbor,
    neighbor + SEGMENT_COUNT,
    vertex,
    neighbor + SEGMENT_COUNT,
    vertex + SEGMENT_COUNT,
  ];
}

/** Returns a smooth surface through `sections`. */
export function createLoft(sections: LoftSection[]): BufferGeometry {
  const centers = new CatmullRomCurve3(sections.map(([x, y, z]) => new Vector3(x, y, z)));
  const ellipses = new CatmullRomCurve3(
    sections.map(([, , , side, front, pitchDegrees]) => new Vector3(side, front, pitchDegrees)),
  );
  const lastRing = RINGS_PER_SECTION * (sections.length - 1);

  const points = range(lastRing + 1).flatMap((ring) => {
    const center = centers.getPoint(ring / lastRing);
    const { x: sideRadius, y: frontRadius, z: pitchDegrees } = ellipses.getPoint(ring / lastRing);
    const pitch = MathUtils.degToRad(pitchDegrees);
    return range(SEGMENT_COUNT).map((segment) => {
      const angle = (2 * Math.PI * segment) / SEGMENT_COUNT;
      const front = frontRadius * Math.sin(angle);
      return new Vector3(sideRadius * Math.cos(angle), front * Math.sin(pitch), front * Math.cos(pitch)).add(
        center,
      );
    });
  });

  const geometry = new BufferGeometry().setFromPoints(points);
  geometry.setIndex(range(lastRing * SEGMENT_COUNT).flatMap(listQuadIndices)).computeVertexNormals();
  return geometry;
}

/** Returns a loft and its mirror image in x. */
export function createLoftPair(sections: LoftSection[]): BufferGeometry[] {
  return [createLoft(sections), createLoft(sections.map(([x, ...values]) => [-x, ...values]))];
}
