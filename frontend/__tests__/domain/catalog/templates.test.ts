import { buildCatalog, buildTemplate } from '@/__tests__/support/factories';
import { listAvailableTemplates } from '@/domain/catalog/templates';

test('a template without a rear wall option is available', () => {
  const templates = [buildTemplate({ rearWallOptionId: null })];

  expect(listAvailableTemplates(buildCatalog({ templates }))).toEqual(templates);
});

test.each(['door-1', 'wall-1', 'wall-2', 'ceiling-1', 'floor-1'])(
  'a template is hidden once its option %s is retired',
  (retiredId) => {
    const options = buildCatalog().options.map((option) => ({ ...option, active: option.id !== retiredId }));

    expect(listAvailableTemplates(buildCatalog({ options, templates: [buildTemplate()] }))).toEqual([]);
  },
);

test('a template is hidden once its door no longer has its finish', () => {
  const templates = [buildTemplate({ doorFinish: 'Gold mirror' })];

  expect(listAvailableTemplates(buildCatalog({ templates }))).toEqual([]);
});
