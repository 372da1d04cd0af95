/* Millimetres from the middle of the footprint. y is up, and the figure faces +z. */
import type { BufferGeometry, Vector3Tuple } from 'three';

import type { ScaleFigure } from '@/types/design';

import { createLoft, createLoftPair, type LoftSection } from './loft';

const HEAD_AND_TORSO: LoftSection[] = [
  [0, 1750, -12, 0, 0],
  [0, 1742, -12, 32, 40],
  [0, 1712, -12, 63, 78],
  [0, 1655, -10, 77, 96],
  [0, 1590, 0, 70, 88],
  [0, 1538, 4, 54, 70], // Jaw
  [0, 1502, -22, 49, 52],
  [0, 1468, -30, 68, 58],
  [0, 1438, -32, 140, 72], // Shoulders
  [0, 1400, -28, 180, 90],
  [0, 1300, -16, 162, 112],
  [0, 1190, -14, 146, 102],
  [0, 1085, -12, 137, 92], // Waist
  [0, 980, -22, 158, 104],
  [0, 900, -28, 164, 104],
  [0, 845, -26, 110, 72],
  [0, 825, -26, 0, 0],
];

const STANDING_ARM: LoftSection[] = [
  [128, 1440, -30, 0, 0],
  [156, 1420, -30, 44, 46],
  [184, 1366, -30, 48, 54],
  [205, 1260, -36, 41, 48],
  [219, 1125, -42, 34, 37], // Elbow
  [229, 1040, -30, 35, 38],
  [241, 890, -6, 20, 25], // Wrist
  [246, 825, 2, 21, 41],
  [238, 752, 6, 14, 30],
  [230, 722, 8, 0, 0],
];

const STANDING_LEG: LoftSection[] = [
  [70, 1010, -22, 70, 76],
  [85, 880, -22, 87, 94],
  [92, 720, -14, 76, 82],
  [96, 510, -16, 50, 54], // Knee
  [101, 360, -38, 54, 60],
  [103, 130, -48, 29, 34], // Ankle
  [105, 70, -34, 33, 56],
  [113, 28, 8, 45, 116],
  [114, 4, 12, 45, 124],
  [114, 2, 12, 0, 0],
];

const SEATED_TORSO_OFFSET_MM = { y: -400, z: -210 };

export const HEAD_POSITIONS_MM: Record<ScaleFigure, Vector3Tuple> = {
  person: [0, 1640, 0],
  wheelchair: [0, 1640 + SEATED_TORSO_OFFSET_MM.y, SEATED_TORSO_OFFSET_MM.z],
};

const SEATED_ARM: LoftSection[] = [
  [128, 1040, -240, 0, 0],
  [156, 1020, -240, 44, 46],
  [186, 966, -242, 48, 54],
  [214, 860, -246, 41, 48],
  [236, 745, -228, 35, 38, 40], // Elbow
  [228, 712, -130, 36, 36, 80],
  [180, 690, 20, 25, 20, 82], // Wrist
  [158, 680, 86, 40, 18, 78],
  [140, 660, 156, 30, 12, 72],
  [134, 650, 184, 0, 0, 72],
];

const SEATED_LEG: LoftSection[] = [
  [70, 560, -330, 0, 0, 90],
  [82, 560, -250, 88, 80, 90],
  [94, 568, -20, 80, 76, 90],
  [98, 576, 190, 56, 58, 82],
  [98, 535, 262, 51, 54, 30], // Knee
  [96, 400, 290, 53, 59, 14],
  [92, 215, 358, 30, 35, 20], // Ankle
  [92, 146, 392, 36, 44, 55],
  [94, 134, 490, 44, 28, 90],
  [96, 128, 570, 36, 16, 90],
  [96, 128, 594, 0, 0, 90],
];

export function listStandingGeometries(): BufferGeometry[] {
  return [createLoft(HEAD_AND_TORSO), ...createLoftPair(STANDING_ARM), ...createLoftPair(STANDING_LEG)];
}

export function listSeatedGeometries(): BufferGeometry[] {
  const torso = createLoft(HEAD_AND_TORSO).translate(0, SEATED_TORSO_OFFSET_MM.y, SEATED_TORSO_OFFSET_MM.z);
  return [torso, ...createLoftPair(SEATED_ARM), ...createLoftPair(SEATED_LEG)];
}
