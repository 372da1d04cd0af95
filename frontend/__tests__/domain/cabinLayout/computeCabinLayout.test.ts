import sortBy from 'lodash/sortBy';

import {
  buildCatalogOption,
  buildDesign,
  buildWalls,
  buildWallsWithRear,
} from '@/__tests__/support/factories';
import { computePrintPanel } from '@/domain/cabinLayout/ceiling';
import { computeCabinLayout } from '@/domain/cabinLayout/computeCabinLayout';
import { getArea, getWidth } from '@/domain/cabinLayout/shapes';
import { LAYOUT_CHOICES } from '@/domain/catalog/catalogChoices';

// buildDesign() is 1100 mm wide, 1400 mm deep and 2300 mm high.

test.each(['door', 'wall', 'ceiling', 'floor'] as const)(
  'each %s layout that staff can choose is distinct',
  (surface) => {
    const designs = LAYOUT_CHOICES[surface].map(({ value }) => {
      const option = buildCatalogOption({ surface, layout: value });
      return buildDesign(surface === 'wall' ? { walls: buildWalls(option) } : { [surface]: option });
    });

    const serializedLayouts = designs
      .map(computeCabinLayout)
      .map(({ walls, ceiling, floor }) => JSON.stringify([walls, ceiling, floor]));

    expect(new Set(serializedLayouts).size).toBe(designs.length);
  },
);

test('the rear wall follows its own option', () => {
  const design = buildDesign({
    walls: buildWallsWithRear(buildCatalogOption({ layout: 'twoPanels' })),
    mirrorStyle: 'none',
  });

  const { walls } = computeCabinLayout(design);

  expect(walls.rear.panels.map(getWidth)).toEqual([550, 550]);
  expect(walls.left.panels.map(getWidth)).toEqual([467, 466, 467]);
});

test('rear joints align with the sides of a half mirror', () => {
  const { rear } = computeCabinLayout(buildDesign({ mirrorStyle: 'half' })).walls;

  expect(rear.mirror).toEqual({ left: 253, bottom: 980, right: 847, top: 2300 });
  expect(rear.panels.map((panel) => panel.left)).toEqual([0, 253, 847]);
});

test('a wall layout replaces the layout of every option', () => {
  const { walls } = computeCabinLayout(buildDesign({ wallLayout: 'twoPanels', mirrorStyle: 'none' }));

  expect([walls.left, walls.rear, walls.right].map((wall) => wall.panels.length)).toEqual([2, 2, 2]);
});

test('a blank design shows no joint, door style or lamp', () => {
  const { walls, ceiling } = computeCabinLayout(
    buildDesign({ door: null, walls: buildWalls(null), ceiling: null }),
  );

  expect(walls.left).toMatchObject({ status: 'unselected', panels: [{ left: 0, right: 1400 }] });
  expect(walls.front.entrance).toMatchObject({ status: 'unselected', leaves: [{ window: null }] });
  expect(ceiling).toMatchObject({ status: 'unselected', downlights: [], lightPanels: [], surround: [] });
});

test('a glass wall is a pane in a 55 mm frame', () => {
  const design = buildDesign({ walls: buildWallsWithRear(buildCatalogOption({ material: 'clearGlass' })) });

  const { rear } = computeCabinLayout(design).walls;

  expect(rear).toMatchObject({ panels: [], panes: [{ left: 55, bottom: 90, right: 1045, top: 2245 }] });
});

test('an existing wall has no joints and no skirting', () => {
  const walls = buildWallsWithRear(buildCatalogOption({ material: 'existing' }));

  const { rear } = computeCabinLayout(buildDesign({ walls, wallLayout: 'grid', mirrorStyle: 'none' })).walls;

  expect(rear).toMatchObject({ status: 'existing', panels: [rear.outline], skirting: null });
});

test('a rear door is in line with an off-centre front door', () => {
  const size = { ...buildDesign().size, cabinWidthMm: 1600, doorWidthMm: 900 };

  const { front, rear } = computeCabinLayout(
    buildDesign({ size, doorPosition: 'left', secondEntranceWall: 'rear' }),
  ).walls;

  // Both elevations are seen from inside, so the cabin's left wall is at the front elevation's right edge.
  expect(front.entrance?.opening).toMatchObject({ left: 650, right: 1550 });
  expect(rear.entrance?.opening).toMatchObject({ left: 50, right: 950 });
});

test.each([
  ['left', { right: 1350 }],
  ['right', { left: 50 }],
] as const)('a door in the %s wall is at its rear end', (secondEntranceWall, expectedEdge) => {
  const { walls } = computeCabinLayout(buildDesign({ secondEntranceWall }));

  expect(walls[secondEntranceWall].entrance?.opening).toMatchObject(expectedEdge);
});

test.each([
  ['left', [1, 1], [-1, -1]],
  ['right', [-1, -1], [1, 1]],
] as const)('both side-opening doors of a through-car park at the %s wall', (doorHand, front, rear) => {
  const door = buildCatalogOption({ surface: 'door', layout: 'sideOpening' });

  const { walls } = computeCabinLayout(buildDesign({ door, doorHand, secondEntranceWall: 'rear' }));

  const directions = [walls.front, walls.rear].map((wall) =>
    wall.entrance?.leaves.map((leaf) => Math.sign(leaf.travelMm)),
  );
  expect(directions).toEqual([front, rear]);
});

test('a swing door hinged on the left from the landing is hinged on the right from inside', () => {
  const door = buildCatalogOption({ surface: 'door', layout: 'glassSwing' });

  const { front } = computeCabinLayout(buildDesign({ door, doorHand: 'left' })).walls;

  expect(front.entrance?.hingeEdge).toBe('right');
});

test('a plate is centred on a panel and leaves the joints as they are', () => {
  const { left } = computeCabinLayout(buildDesign({ controlPanelStyle: 'plate' })).walls;

  expect(left.controlPanel?.outline).toMatchObject({ left: 585, right: 815 });
  expect(left.panels.map(getWidth)).toEqual([467, 466, 467]);
});

test.each([
  ['left', [355, 393, 392]],
  ['right', [393, 392, 355]],
] as const)(
  'a full-height control panel on the %s wall takes 260 mm near the front',
  (side, expectedWidths) => {
    const { walls } = computeCabinLayout(
      buildDesign({ controlPanelStyle: 'fullHeight', controlPanelSide: side }),
    );

    expect(walls[side].panels.map(getWidth)).toEqual(expectedWidths);
  },
);

test('the floor labels ascend above the alarm and door buttons', () => {
  const { left } = computeCabinLayout(buildDesign({ floorLabels: ['-1', 'G', 'PH'] })).walls;

  const buttons = sortBy(left.controlPanel?.buttons, (button) => button.y);

  expect(buttons.map((button) => button.floorLabel ?? button.action)).toEqual([
    'open',
    'alarm',
    'close',
    '-1',
    'G',
    'PH',
  ]);
});

test('a full-width mirror on the control panel’s wall stops at the panel', () => {
  const design = buildDesign({
    mirrorStyle: 'fullWidth',
    mirrorWall: 'left',
    controlPanelStyle: 'fullHeight',
  });

  expect(computeCabinLayout(design).walls.left.mirror).toMatchObject({ left: 615, right: 1400 });
});

test('a handrail continues only around a corner whose other wall has one', () => {
  const { rear } = computeCabinLayout(buildDesign({ handrailWalls: ['rear', 'right'] })).walls;

  expect(rear.handrails).toMatchObject([{ leftEnd: 'return', rightEnd: 'corner' }]);
});

test('a handrail’s length includes its returns', () => {
  const { rear } = computeCabinLayout(buildDesign({ handrailWalls: ['rear'] })).walls;

  // 792 straight, two quarter circles of radius 44, and 18 to the wall at each end.
  expect(rear.handrails).toMatchObject([{ lengthMm: 966 }]);
});

test('the field of a catalog print excludes its surround', () => {
  const ceiling = buildCatalogOption({ surface: 'ceiling', layout: 'backlitPrint' });

  expect(getArea(computeCabinLayout(buildDesign({ ceiling })).ceiling.field)).toBe(900 * 1200);
});

test('a custom print fills the panel that computePrintPanel reports', () => {
  const design = buildDesign({ ceiling: null, print: { fileId: 'print-1', transform: null } });

  const { lightPanels } = computeCabinLayout(design).ceiling;

  expect(lightPanels).toEqual([{ left: 100, bottom: 100, right: 1000, top: 1300 }]);
  expect(computePrintPanel(design.size)).toEqual({ widthMm: 900, depthMm: 1200 });
});

test('an unselected wall ignores the panel layout', () => {
  const design = buildDesign({
    walls: { ...buildDesign().walls, right: null },
    wallLayout: 'horizontalBands',
  });

  expect(computeCabinLayout(design).walls.right.panels).toHaveLength(1);
});

test('opposite doors are in line, on whole millimeters, in a cabin of odd width', () => {
  const size = { ...buildDesign().size, cabinWidthMm: 1101, doorWidthMm: 800 };

  const { front, rear } = computeCabinLayout(buildDesign({ size, secondEntranceWall: 'rear' })).walls;

  expect(front.entrance.opening).toMatchObject({ left: 151, right: 951 });
  expect(rear.entrance.opening).toMatchObject({ left: 150, right: 950 });
});
