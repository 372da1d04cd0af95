import { buildCatalogOption, buildDesign, buildWallsWithRear } from '@/__tests__/support/factories';
import { computePrintPanel } from '@/domain/cabinLayout/ceiling';
import { computeCabinLayout } from '@/domain/cabinLayout/computeCabinLayout';
import { getWidth } from '@/domain/cabinLayout/shapes';
import { LAYOUT_CHOICES } from '@/domain/catalog/catalogChoices';

// buildDesign() is 1100 mm wide, 1400 mm deep and 2300 mm high.

test.each(['door', 'wall', 'ceiling', 'floor'] as const)(
  'each %s layout that staff can choose is distinct',
  (surface) => {
    const designs = LAYOUT_CHOICES[surface].map(({ value }) =>
      buildDesign({ [surface]: buildCatalogOption({ surface, layout: value }) }),
    );

    const serializedLayouts = designs.map((design) => JSON.stringify(computeCabinLayout(design)));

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

test('the control panel keeps its distance from the front wall on either side', () => {
  const { left } = computeCabinLayout(buildDesign({ controlPanelSide: 'left' })).walls;
  const { right } = computeCabinLayout(buildDesign({ controlPanelSide: 'right' })).walls;

  expect(left.controlPanel?.left).toBe(352);
  expect(right.controlPanel?.right).toBe(1400 - 352);
});

test('a shallow cabin has no handrail beside the control panel', () => {
  const design = buildDesign({
    size: { ...buildDesign().size, cabinDepthMm: 700 },
    controlPanelSide: 'left',
  });

  const { walls } = computeCabinLayout(design);

  expect(walls.left.handrail).toBeNull();
  expect(walls.right.handrail).not.toBeNull();
});

test('a custom print fills the panel that computePrintPanel reports', () => {
  const design = buildDesign({ ceiling: null, print: { fileId: 'print-1', transform: null } });

  const { lightPanels } = computeCabinLayout(design).ceiling;

  expect(lightPanels).toEqual([{ left: 100, bottom: 100, right: 1000, top: 1300 }]);
  expect(computePrintPanel(design.size)).toEqual({ widthMm: 900, depthMm: 1200 });
});
