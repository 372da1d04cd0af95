/* Millimetres from the middle of the footprint. y is up, and the chair faces +z. */
import range from 'lodash/range';
import {
  BoxGeometry,
  CatmullRomCurve3,
  CylinderGeometry,
  TorusGeometry,
  TubeGeometry,
  Vector3,
  type BufferGeometry,
  type Vector2Tuple,
} from 'three';

interface Ring {
  x: number;
  y: number;
  z: number;
  outerRadius: number;
  tubeRadius: number;
}

const WHEEL: Ring = { x: 295, y: 305, z: -290, outerRadius: 305, tubeRadius: 16 };
const PUSH_RIM: Ring = { ...WHEEL, x: 338, outerRadius: 270, tubeRadius: 9 };
const CASTER: Ring = { x: 245, y: 75, z: 230, outerRadius: 75, tubeRadius: 18 };
const SPOKES = { count: 6, radius: 4 };
const FRAME = { x: 245, radius: 13 };
/** The tubes of one side, as y and z. */
// prettier-ignore
const FRAME_PATHS: Vector2Tuple[][] = [
  [[920, -520], [920, -430], [870, -385], [480, -350], [305, -290]], // Handle and back
  [[465, -350], [470, 0], [465, 190], [390, 270], [130, 360], [96, 420], [96, 520]], // Seat and leg rest
  [[665, -362], [665, -150], [660, -40], [600, 5], [470, 10]], // Armrest
  [[305, -290], [280, 0], [250, 190], [190, 228], [75, 230]], // Caster arm
];
const TUBE_SEGMENT_COUNT = 6;

function createRing({ x, y, z, outerRadius, tubeRadius }: Ring, sideSign: number): BufferGeometry {
  return new TorusGeometry(outerRadius - tubeRadius, tubeRadius, TUBE_SEGMENT_COUNT, 36)
    .rotateY(Math.PI / 2)
    .translate(sideSign * x, y, z);
}

function createSpoke(index: number, sideSign: number): BufferGeometry {
  const length = 2 * (WHEEL.outerRadius - WHEEL.tubeRadius);
  return new CylinderGeometry(SPOKES.radius, SPOKES.radius, length, TUBE_SEGMENT_COUNT, 1, true)
    .rotateX((Math.PI * index) / SPOKES.count)
    .translate(sideSign * WHEEL.x, WHEEL.y, WHEEL.z);
}

function createFrameTube(path: Vector2Tuple[], sideSign: number): BufferGeometry {
  const curve = new CatmullRomCurve3(path.map(([y, z]) => new Vector3(sideSign * FRAME.x, y, z)));
  return new TubeGeometry(curve, 4 * path.length, FRAME.radius, TUBE_SEGMENT_COUNT);
}

export function listWheelchairGeometries(): BufferGeometry[] {
  const width = 2 * FRAME.x;
  const seat = new BoxGeometry(width, 50, 470).translate(0, 462, -115);
  const backrest = new BoxGeometry(width, 300, 20).rotateX(-0.08).translate(0, 700, -366);
  const footplate = new BoxGeometry(width, 12, 150).translate(0, 98, 455);
  const sides = [-1, 1].flatMap((sideSign) => [
    ...[WHEEL, PUSH_RIM, CASTER].map((ring) => createRing(ring, sideSign)),
    ...range(SPOKES.count).map((index) => createSpoke(index, sideSign)),
    ...FRAME_PATHS.map((path) => createFrameTube(path, sideSign)),
  ]);
  return [seat, backrest, footplate, ...sides];
}
