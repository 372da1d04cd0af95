import differenceBy from 'lodash/differenceBy';
import { Vector3 } from 'three';

import { buildCatalogOption, buildDesign, buildDoorFinish } from '@/__tests__/support/factories';
import { listLabelStrokes } from '@/scene/geometry/lettering';
import { listDoorLeafParts } from '@/scene/parts/doorLeaves';
import { listFixedParts } from '@/scene/parts/listFixedParts';
import { createSceneState } from '@/scene/sceneState';
import type { CabinDesign } from '@/types/design';

function listParts(values: Partial<CabinDesign>, doorOpenFraction = 0) {
  const state = createSceneState(buildDesign(values));
  return [...listFixedParts(state), ...listDoorLeafParts(state, doorOpenFraction)];
}

test.each<[Partial<CabinDesign>, string[]]>([
  [{ trimFinish: buildDoorFinish({ name: 'Bronze' }) }, []],
  [{ bumperRailCount: 2 }, ['leftBumperRails', 'rearBumperRails', 'rightBumperRails']],
  [{ handrailWalls: ['left', 'rear'] }, ['rearHandrail']],
  [{ mirrorStyle: 'fullWidth' }, ['rearWall', 'mirror']],
  [{ controlPanelStyle: 'fullHeight' }, ['leftWall', 'leftHandrail', 'controlPanel']],
  [{ floorLabels: ['G', '1'] }, ['controls', 'landingPortal']],
])('%j rebuilds only %j', (values, expectedNames) => {
  const rebuiltParts = differenceBy(
    listParts(values),
    listParts({}),
    (part) => part.name + part.shape.cacheKey,
  );

  expect(rebuiltParts.map((part) => part.name)).toEqual(expectedNames);
});

test('the second door stays closed while the front door opens', () => {
  const listRearPlacements = (doorOpenFraction: number) =>
    listParts({ secondEntranceWall: 'rear' }, doorOpenFraction)
      .filter((part) => part.group === 'rear')
      .map((part) => part.placement);

  expect(listRearPlacements(1)).toEqual(listRearPlacements(0));
});

// buildDesign() is 1100 mm wide and 1400 mm deep, with a centred 900 mm door.
test.each([
  ['left', -0.41],
  ['right', 0.41],
] as const)('a swing door hinged on the %s opens into the landing on that side', (doorHand, expectedX) => {
  const door = buildCatalogOption({ surface: 'door', layout: 'glassSwing' });

  const leafCenters = listParts({ door, doorHand }, 1)
    .filter((part) => part.name === 'frontLeaf0')
    .map((part) => new Vector3(550, 0, 0).applyMatrix4(part.placement));

  expect(leafCenters).toMatchObject([{ x: expect.closeTo(expectedX), z: expect.closeTo(1.292) }]);
});

test('every character of a floor label has its own glyph', () => {
  const characters = [...'-0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

  const glyphs = characters.map(listLabelStrokes).filter((strokes) => strokes.length > 0);

  expect(new Set(glyphs.map((strokes) => JSON.stringify(strokes))).size).toBe(characters.length);
});
