import { buildCatalogOption, buildDesign, buildWalls } from '@/__tests__/support/factories';
import { buildFinishSchedule } from '@/domain/quotation/finishSchedule';
import { estimateFinishMass } from '@/domain/quotation/massEstimate';

function estimateMass(overrides) {
  return estimateFinishMass(
    buildFinishSchedule(buildDesign(overrides), 'millimeters').surfaces,
    'millimeters',
  );
}

test('the total adds each surface at its own mass per square metre', () => {
  const { total } = estimateMass({
    door: buildCatalogOption({ surface: 'door', massKgPerM2: 20 }), // 1.8 m²: 36 kg
    walls: buildWalls(
      buildCatalogOption({ massKgPerM2: 11 }), // 6.188 m²: 68 kg
      buildCatalogOption({ massKgPerM2: 18 }), // 1.647 m²: 30 kg
    ),
    ceiling: buildCatalogOption({ surface: 'ceiling', massKgPerM2: 12 }), // 1.54 m²: 18 kg
    floor: buildCatalogOption({ surface: 'floor', massKgPerM2: 54 }), // 1.54 m²: 83 kg
  });

  expect(total).toBe('235 kg');
});

test('a surface without a mass figure is named as not included', () => {
  const { note } = estimateMass({ floor: buildCatalogOption({ surface: 'floor', massKgPerM2: null }) });

  expect(note).toMatch(/^Not included: floors, fittings and trim\./);
});

test('a design without any figure has no total', () => {
  expect(estimateMass({ door: null, walls: buildWalls(null), ceiling: null, floor: null }).total).toBeNull();
});
