import { buildCabinSize, buildCatalogOption, buildDesign, buildWalls } from '@/__tests__/support/factories';
import { findWallDisabledReason } from '@/domain/cabin/disabledReasons';

test('a short glass wall refuses a handrail because of its control panel', () => {
  const walls = buildWalls(buildCatalogOption({ material: 'clearGlass' }));
  const design = buildDesign({ walls, size: buildCabinSize(900, 1000) });

  const reason = findWallDisabledReason(design, 'handrail', 'left', { handrailWalls: ['left'] });

  expect(reason).toBe('The left wall has no room beside the control panel.');
});
