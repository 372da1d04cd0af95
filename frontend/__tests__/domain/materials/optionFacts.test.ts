import { buildCatalogOption } from '@/__tests__/support/factories';
import { listOptionFacts } from '@/domain/materials/optionFacts';

test('the mass is in pounds per square foot for a user of inches', () => {
  const facts = listOptionFacts(buildCatalogOption({ massKgPerM2: 48.8 }), 'inches');

  expect(facts).toContainEqual(expect.objectContaining({ label: 'Mass', value: '10.0 lb/ft²' }));
});

test('"Keep existing" has no specifications', () => {
  expect(listOptionFacts(buildCatalogOption({ material: 'existing' }), 'millimeters')).toEqual([]);
});
